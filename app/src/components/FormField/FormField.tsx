import type { ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';
import { colors, spacing } from '../../global/theme';
import { Icon, type IconName } from '../Icon/Icon';
import { FieldMessage } from './FieldMessage';

/** The height of a Paper input is fixed, and larger text is clipped. */
const MAX_INPUT_FONT_SCALE = 1.5;

export interface FormFieldProps<Values extends FieldValues, Output> extends Omit<
  TextInputProps,
  'label' | 'error' | 'value' | 'left' | 'mode' | 'theme' | 'ref'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
  label: string;
  icon: IconName;
  /** The translated error. The screen derives it from the form state or from a server refusal. */
  error?: string;
  hint?: string;
  /** Converts the edited text to the stored value. */
  applyMask?: (text: string, previousValue: string) => string;
}

export function FormField<Values extends FieldValues, Output = Values>({
  control,
  name,
  label,
  icon,
  error,
  hint,
  applyMask,
  onChangeText,
  onBlur,
  style,
  ...inputProps
}: FormFieldProps<Values, Output>): ReactElement {
  const { field } = useController({ control, name });
  const isMotionReduced = useReducedMotion();

  function handleChangeText(text: string): void {
    const value = applyMask ? applyMask(text, field.value) : text;
    field.onChange(value);
    onChangeText?.(value);
  }

  return (
    <View style={styles.field}>
      <TextInput
        mode="outlined"
        label={label}
        aria-label={label}
        aria-invalid={Boolean(error)}
        error={Boolean(error)}
        maxFontSizeMultiplier={MAX_INPUT_FONT_SCALE}
        theme={{ animation: { scale: isMotionReduced ? 0 : 1 } }}
        left={
          // Paper renders an adornment as a button; `disabled` removes it from the focus order.
          <TextInput.Icon
            aria-hidden
            disabled
            style={styles.icon}
            icon={() => <Icon name={icon} color={error ? colors.danger : colors.primary} />}
          />
        }
        {...inputProps}
        ref={field.ref}
        value={field.value}
        onChangeText={handleChangeText}
        onBlur={(event) => {
          field.onBlur();
          onBlur?.(event);
        }}
        style={[styles.input, style]}
      />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: { backgroundColor: colors.surface, fontWeight: '500' },
  icon: { opacity: 1 },
});
