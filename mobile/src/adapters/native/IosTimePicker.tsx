import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Modal, Pressable, StyleSheet, Text, TouchableOpacity, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS_BY_SCHEME, MIN_TOUCH_SIZE, RADIUS, SPACING, TYPOGRAPHY } from '../../styles/theme';
import type { TimePickerProps } from '../device';

/** The iOS picker is an inline view, so this component supplies its sheet and buttons. */
export function IosTimePicker({
  title,
  initialValue,
  colorScheme,
  onConfirm,
  onCancel,
}: TimePickerProps): ReactElement {
  const [value, setValue] = useState(initialValue);
  const insets = useSafeAreaInsets();
  const colors = COLORS_BY_SCHEME[colorScheme];

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.fill, { backgroundColor: colors.backdrop }]}>
        <Pressable style={styles.fill} accessible={false} onPress={onCancel} />
        <View
          style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
          collapsable={false}
          onAccessibilityEscape={onCancel}
        >
          <View style={styles.header}>
            <TouchableOpacity style={styles.button} accessibilityRole="button" onPress={onCancel}>
              <Text style={[TYPOGRAPHY.body, { color: colors.accent }]}>Cancel</Text>
            </TouchableOpacity>
            <Text style={[styles.title, { color: colors.text }]} accessibilityRole="header">
              {title}
            </Text>
            <TouchableOpacity
              style={styles.button}
              accessibilityRole="button"
              onPress={() => onConfirm(value)}
            >
              <Text style={[TYPOGRAPHY.button, { color: colors.accent }]}>Done</Text>
            </TouchableOpacity>
          </View>
          <NativeDateTimePicker
            style={styles.picker}
            mode="time"
            display="spinner"
            themeVariant={colorScheme}
            value={value}
            onValueChange={(_event, selectedValue) => setValue(selectedValue)}
            testID="time-picker"
          />
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: { borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  header: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACING.sm },
  title: { ...TYPOGRAPHY.heading, flex: 1, textAlign: 'center' },
  button: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.md },
  picker: { alignSelf: 'center' },
});
