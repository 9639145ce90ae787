import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { TextInput, type TextInputProps } from 'react-native';
import { CONTROL_HEIGHT, RADIUS, TYPOGRAPHY } from '../../styles/theme';
import { createStylesHook, useTheme } from '../../styles/themedStyles';
import { Field } from './Field';

interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null | undefined>;
  label: string;
  hint?: string;
  /** Shows a counter. Longer text is refused by the form's schema rather than truncated. */
  characterLimit?: number;
}

/** A text input bound to a react-hook-form field. */
export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  characterLimit,
  style,
  ...inputProps
}: TextFieldProps<Values, Output>): ReactNode {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const { field, fieldState } = useController({ control, name });
  const text: string = field.value ?? '';
  const counter = characterLimit && text ? `${[...text].length} of ${characterLimit}` : undefined;
  return (
    <Field
      label={label}
      hint={[hint, counter].filter(Boolean).join(' · ')}
      error={fieldState.error?.message}
    >
      <TextInput
        ref={field.ref}
        aria-label={label}
        value={text}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
        placeholderTextColor={colors.secondaryText}
        cursorColor={colors.accent}
        keyboardAppearance={colorScheme}
        {...inputProps}
        style={[
          styles.input,
          inputProps.multiline && styles.multilineInput,
          fieldState.error && styles.invalidInput,
          style,
        ]}
      />
    </Field>
  );
}

const useStyles = createStylesHook((colors) => ({
  input: {
    minHeight: CONTROL_HEIGHT,
    padding: 12,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    fontSize: TYPOGRAPHY.body.fontSize,
  },
  multilineInput: { minHeight: 2 * CONTROL_HEIGHT, paddingTop: 12, textAlignVertical: 'top' },
  invalidInput: { borderColor: colors.danger },
}));
