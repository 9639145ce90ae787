import { CATEGORIES, type Category } from '@wayside/core';
import { type ReactNode, useState } from 'react';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { ChipGroup } from '../components/common/Chip';
import { Field } from '../components/common/Field';
import { FormScreen } from '../components/common/FormScreen';
import { Notice } from '../components/common/Notice';
import { CategoryChips } from '../components/stand/CategoryChips';
import { ButtonRow } from '../components/common/ButtonRow';
import { useAdapters } from '../context/ServicesContext';
import { useSingleFlight } from '../hooks/useSingleFlight';
import { useSubmissionToast } from '../hooks/useSubmissionToast';
import { useEnqueueWrites } from '../hooks/useWriteQueue';
import type { RootScreenProps } from '../navigation/routeParams';

export function CheckInScreen({ navigation, route }: RootScreenProps<'CheckIn'>): ReactNode {
  const { categories: standCategories, id, name } = route.params.stand;
  const { createUuid } = useAdapters();
  const enqueueWrites = useEnqueueWrites();
  const showSubmissionToast = useSubmissionToast('Thanks for checking in.');
  const [seenCategories, setSeenCategories] = useState<Category[]>([]);

  async function submitCheckIn(isOpen: boolean): Promise<void> {
    const checkIn = { id: createUuid(), isOpen, categories: isOpen ? seenCategories : [] };
    if (await enqueueWrites({ type: 'create_check_in', stand: { id, name }, checkIn })) {
      navigation.goBack();
      showSubmissionToast();
    }
  }
  const submitOpen = useSingleFlight(() => submitCheckIn(true));
  const submitClosed = useSingleFlight(() => submitCheckIn(false));

  return (
    <FormScreen
      title="Check in"
      exit="none"
      headerAction={<Button variant="text" label="Skip" onPress={() => navigation.goBack()} />}
      footer={
        <>
          <AppText variant="heading" isCentered>
            Was it open?
          </AppText>
          <ButtonRow>
            <Button
              variant="outlined"
              label="It was closed"
              onPress={submitClosed}
              testID="check-in-closed-button"
            />
            <Button label="It was open" onPress={submitOpen} testID="check-in-open-button" />
          </ButtonRow>
        </>
      }
    >
      <AppText variant="heading">{name}</AppText>
      <Field label="What did you see for sale? (optional)">
        <ChipGroup>
          <CategoryChips
            options={[...new Set([...standCategories, ...CATEGORIES])]}
            value={seenCategories}
            onChange={setSeenCategories}
          />
        </ChipGroup>
      </Field>
      <Notice
        icon="eye-off-outline"
        text="Your check-in helps the next visitor. It never shows your name."
      />
    </FormScreen>
  );
}
