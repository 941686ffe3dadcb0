import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { TOUCH_TARGET } from '../../theme/sizes';
import { fonts, textStyles } from '../../theme/textStyles';
import { useAppTheme } from '../../theme/themes';
import { Sheet } from '../modals/Sheet';
import { ActionButton } from '../ui/ActionButton';
import type { Choice } from './ChoicePills';
import { Field } from './Field';
import { FieldButton } from './FieldButton';
import { fieldStyles } from './fieldStyles';

interface PickerProps<Value extends string> {
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function itemsOf(choices: Choice<string>[], color: string): ReactNode {
  return choices.map(({ value, label }) => (
    <Picker.Item key={value} value={value} label={label} color={color} />
  ));
}

/** On Android the picker is itself a field, which opens a dialog. */
function InlinePicker<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: PickerProps<Value>): ReactNode {
  const { palette } = useAppTheme();
  return (
    <View
      style={[
        fieldStyles.outline,
        fieldStyles.clipped,
        { borderColor: palette.fieldOutline },
      ]}
    >
      <Picker
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={picked => onChange(picked)}
        dropdownIconColor={palette.text}
        style={[
          styles.picker,
          { color: palette.text, backgroundColor: palette.card },
        ]}
      >
        {itemsOf(choices, palette.text)}
      </Picker>
    </View>
  );
}

/** On iOS the picker is a tall wheel, so it waits in a sheet. */
function WheelPicker<Value extends string>({
  label,
  choices,
  value,
  onChange,
}: PickerProps<Value>): ReactNode {
  const { palette } = useAppTheme();
  const [draft, setDraft] = useState<Value | null>(null);
  const shown = choices.find(choice => choice.value === value)?.label ?? value;

  function finish(picked: Value): void {
    setDraft(null);
    onChange(picked);
  }

  return (
    <>
      <FieldButton
        label={label}
        value={shown}
        icon="menu-down"
        onPress={() => setDraft(value)}
      />
      {draft !== null && (
        <Sheet
          title={label}
          onDismiss={() => setDraft(null)}
          buttons={<ActionButton label="Done" onPress={() => finish(draft)} />}
        >
          <Picker
            accessibilityLabel={`${label} choices`}
            selectedValue={draft}
            onValueChange={picked => setDraft(picked)}
            itemStyle={{ color: palette.text, fontFamily: fonts.regular }}
          >
            {itemsOf(choices, palette.text)}
          </Picker>
        </Sheet>
      )}
    </>
  );
}

export function PickerField<Value extends string>({
  style,
  ...picker
}: PickerProps<Value> & { style?: ViewStyle }): ReactNode {
  return (
    <Field label={picker.label} style={style}>
      {Platform.OS === 'ios' ? (
        <WheelPicker {...picker} />
      ) : (
        <InlinePicker {...picker} />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: {
    ...textStyles.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
  },
});
