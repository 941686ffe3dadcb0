import { use, useRef, useState, type ReactNode } from 'react';
import {
  useController,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import type { FormControl } from '../../hooks/useRecordForm';
import { space, TOUCH_TARGET } from '../../theme/sizes';
import { MAX_TEXT_SCALE, textStyles } from '../../theme/textStyles';
import { useAppTheme } from '../../theme/themes';
import { KeepInViewContext } from '../layout/ScrollBody';
import { Field } from './Field';
import { fieldStyles } from './fieldStyles';

export interface TextFieldProps<
  Values extends FieldValues,
> extends TextInputProps {
  control: FormControl<Values>;
  name: FieldPathByValue<Values, string>;
  label: string;
  optional?: boolean;
  hint?: ReactNode;
  hintHeight?: number;
  caution?: string;
  /** Stands inside the outline, after the text. */
  accessory?: ReactNode;
}

/** It has no `maxLength`, which would cut pasted text without a word. */
export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  optional,
  hint,
  hintHeight,
  caution,
  accessory,
  style,
  ...inputProps
}: TextFieldProps<Values>): ReactNode {
  const { palette } = useAppTheme();
  const { field, fieldState } = useController({ control, name });
  const keepInView = use(KeepInViewContext);
  const frame = useRef<View>(null);
  const [isFocused, setFocused] = useState(false);

  function changeFocus(hasFocus: boolean): void {
    setFocused(hasFocus);
    keepInView?.(hasFocus ? frame.current : null);
  }

  const validColor = isFocused ? palette.green : palette.fieldOutline;
  const color = fieldState.error ? palette.red : validColor;

  return (
    <Field
      ref={frame}
      label={label}
      optional={optional}
      hint={hint}
      hintHeight={hintHeight}
      caution={caution}
      error={fieldState.error?.message}
      onLayout={() => isFocused && keepInView?.(frame.current)}
    >
      <View
        style={[
          fieldStyles.outline,
          styles.wrapping,
          isFocused && styles.focused,
          { borderColor: color, outlineColor: color },
        ]}
      >
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value}
          onChangeText={field.onChange}
          onFocus={() => changeFocus(true)}
          onBlur={() => changeFocus(false)}
          autoComplete="off"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          placeholderTextColor={palette.secondText}
          style={[styles.input, { color: palette.text }, style]}
          {...inputProps}
        />
        {accessory}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...textStyles.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    padding: space.md,
  },
  wrapping: { flexWrap: 'wrap' },
  // An outline thickens the border without moving what is inside it.
  focused: { outlineStyle: 'solid', outlineWidth: 1 },
});
