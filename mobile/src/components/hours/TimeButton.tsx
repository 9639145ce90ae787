import { type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';
import { useAdapters } from '../../context/ServicesContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../styles/theme';
import { createStylesHook, useTheme } from '../../styles/themedStyles';
import { formatTime } from '../../utils/timeText';
import { AppText } from '../common/AppText';
import { Touchable } from '../common/Touchable';

interface TimeButtonProps {
  /** The picker's title, which screen readers also read before the time. */
  label: string;
  value: Date;
  onChange: (value: Date) => void;
}

export function TimeButton({ label, value, onChange }: TimeButtonProps): ReactNode {
  const styles = useStyles();
  const { colorScheme } = useTheme();
  const { TimePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handlePress(): void {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function handleConfirm(date: Date): void {
    setIsPickerOpen(false);
    onChange(date);
  }

  return (
    <>
      <Touchable
        aria-label={`${label} ${formatTime(value)}`}
        onPress={handlePress}
        style={styles.button}
      >
        <AppText variant="secondary" color="text" isCentered>
          {formatTime(value)}
        </AppText>
      </Touchable>
      {isPickerOpen && (
        <TimePicker
          title={label}
          initialValue={value}
          colorScheme={colorScheme}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
