import type { User } from '@wayside/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePreference } from '../../hooks/usePreference';
import { useEnqueueWrites } from '../../hooks/useWriteQueue';
import type { Preferences } from '../../stores/preferencesStore';
import { SPACING } from '../../styles/theme';
import { Chip, ChipGroup } from '../common/Chip';
import type { IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SwitchRow } from '../common/SwitchRow';
import { RowGroup } from '../common/RowGroup';

/** The width of a `ListRow`'s icon and the gap after it. */
const LABEL_INDENT = 34;

interface PreferenceRowProps<Name extends keyof Preferences> {
  name: Name;
  label: string;
  icon: IconName;
  options: { value: Preferences[Name]; label: string }[];
}

function PreferenceRow<Name extends keyof Preferences>({
  name,
  label,
  icon,
  options,
}: PreferenceRowProps<Name>): ReactNode {
  const [value, setValue] = usePreference(name);
  return (
    <View collapsable={false} role="radiogroup" aria-label={label}>
      <ListRow icon={icon} label={label} />
      <View style={styles.options}>
        <ChipGroup>
          {options.map((option) => (
            <Chip
              key={option.label}
              role="radio"
              label={option.label}
              isSelected={option.value === value}
              onPress={() => setValue(option.value)}
            />
          ))}
        </ChipGroup>
      </View>
    </View>
  );
}

export function SettingsRows({ user }: { user: User | null }): ReactNode {
  const enqueueWrites = useEnqueueWrites();
  return (
    <RowGroup heading="Settings">
      {user && (
        <SwitchRow
          icon="bell-outline"
          label="Notifications"
          description="News from stands you follow arrives by email."
          value={user.notifyUpdates}
          onChange={(notifyUpdates) =>
            enqueueWrites({ type: 'patch_user', patch: { notifyUpdates } })
          }
          testID="notifications-switch"
        />
      )}
      <PreferenceRow
        name="theme"
        label="Theme"
        icon="circle-half-full"
        options={[
          { value: 'system', label: 'System' },
          { value: 'light', label: 'Light' },
          { value: 'dark', label: 'Dark' },
        ]}
      />
      <PreferenceRow
        name="distanceUnit"
        label="Distances"
        icon="ruler"
        options={[
          { value: 'miles', label: 'Miles' },
          { value: 'kilometers', label: 'Kilometers' },
        ]}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  options: { marginTop: -SPACING.sm, marginBottom: SPACING.sm, marginLeft: LABEL_INDENT },
});
