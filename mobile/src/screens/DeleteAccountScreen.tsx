import type { ReactNode } from 'react';
import { RowGroup } from '../components/common/RowGroup';
import { Button } from '../components/common/Button';
import { FormScreen } from '../components/common/FormScreen';
import { ListRow } from '../components/common/ListRow';
import { Notice } from '../components/common/Notice';
import { useAdapters } from '../context/ServicesContext';
import { useDeleteAccount } from '../hooks/account/useDeleteAccount';
import { useIsSessionExpired, useSession } from '../hooks/useSession';
import { useShowToast } from '../hooks/useToast';
import type { RootScreenProps } from '../navigation/routeParams';
import { describeError } from '../utils/errorText';

export function DeleteAccountScreen({ navigation }: RootScreenProps<'DeleteAccount'>): ReactNode {
  const { dialogs } = useAdapters();
  const isSessionExpired = useIsSessionExpired();
  const email = useSession(({ user }) => user?.email);
  const showToast = useShowToast();
  const deletion = useDeleteAccount();

  function handleDeleted(): void {
    showToast({ message: 'Your account has been deleted.' });
    navigation.goBack();
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Delete your account?',
      message: `The account for ${email} will be gone for good. Stands you added and reports you filed stay, without your name.`,
      confirmLabel: 'Delete',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutate(undefined, { onSuccess: handleDeleted });
    }
  }

  function openSignIn(): void {
    deletion.reset();
    navigation.navigate('SignIn');
  }

  const footer = isSessionExpired ? (
    <Button label="Sign in again to continue" onPress={openSignIn} />
  ) : (
    <>
      {deletion.error && <Notice tone="danger" text={describeError(deletion.error)} />}
      <Button
        variant="danger"
        label="Delete my account"
        isBusy={deletion.isPending}
        onPress={confirmDeletion}
        testID="delete-account-button"
      />
    </>
  );

  return (
    <FormScreen title="Delete account" footer={footer}>
      <Notice tone="warning" text="This can’t be undone." />
      <RowGroup heading="What goes">
        <ListRow icon="email-outline" label="Your email, name and sign-ins" />
        <ListRow icon="image-outline" label="Photos, updates and check-ins" />
        <ListRow icon="heart-outline" label="Favorites, follows, plans, blocks" />
        <ListRow icon="storefront-outline" label="Claims and stand ownership" />
        <ListRow icon="cloud-upload-outline" label="Unsent changes on this phone" />
      </RowGroup>
      <RowGroup heading="What stays, without your name">
        <ListRow icon="map-marker-outline" label="Stands you added" />
        <ListRow icon="flag-outline" label="Reports you filed" />
      </RowGroup>
    </FormScreen>
  );
}
