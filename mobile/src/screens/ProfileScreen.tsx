import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { ScrollView } from 'react-native';
import { ActivityRows } from '../components/account/ActivityRows';
import { GuestCard } from '../components/account/GuestCard';
import { IdentityCard } from '../components/account/IdentityCard';
import { RoleRows } from '../components/account/RoleRows';
import { RowGroup } from '../components/common/RowGroup';
import { SettingsRows } from '../components/account/SettingsRows';
import { Button } from '../components/common/Button';
import { ListRow } from '../components/common/ListRow';
import { Notice } from '../components/common/Notice';
import { Screen } from '../components/common/Screen';
import { useServices } from '../context/ServicesContext';
import { useCurrentUser } from '../hooks/useCurrentUser';
import { useSignOut } from '../hooks/account/useSignOut';
import { refreshUser } from '../offline/cacheSync';
import { layout } from '../styles/layout';

const SUSPENSION_TEXT =
  'Your account is suspended. You can browse, but you can’t make changes. The community rules, under About, say how to reach us.';

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const services = useServices();
  const user = useCurrentUser();
  const signOut = useSignOut();

  useFocusEffect(
    useCallback(() => {
      // The role or the suspension may have changed. After a failure, the stored user stays visible.
      refreshUser(services).catch(() => {});
    }, [services]),
  );

  return (
    <Screen title="Profile" exit="none">
      {/* The key resets the scroll position after sign-in and sign-out. */}
      <ScrollView key={user?.id} contentContainerStyle={layout.screenContent}>
        {user ? (
          <>
            <IdentityCard user={user} />
            {user.isSuspended && <Notice tone="warning" text={SUSPENSION_TEXT} />}
            <RoleRows user={user} />
            <ActivityRows />
          </>
        ) : (
          <GuestCard />
        )}
        <SettingsRows user={user} />
        <RowGroup>
          <ListRow
            icon="information-outline"
            label="About"
            onPress={() => navigation.navigate('About')}
          />
          {user && (
            <ListRow
              icon="trash-can-outline"
              color="danger"
              label="Delete account"
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          )}
        </RowGroup>
        {user && (
          <Button
            variant="outlined"
            icon="logout"
            label="Sign out"
            onPress={signOut}
            testID="sign-out-button"
          />
        )}
      </ScrollView>
    </Screen>
  );
}
