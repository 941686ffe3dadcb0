import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import type { Choice } from '../../../components/forms/ChoicePills';
import { fieldStyles } from '../../../components/forms/fieldStyles';
import { TextField } from '../../../components/forms/TextField';
import { AppText } from '../../../components/ui/AppText';
import { Glyph } from '../../../components/ui/Glyph';
import { checkOpeningAmount } from '../../../domain/fieldRules';
import type { VendorValues } from '../../../domain/formRules';
import type { FormControl } from '../../../hooks/useRecordForm';
import { useMoney } from '../../../state/hooks';
import { space } from '../../../theme/sizes';
import { useAppTheme } from '../../../theme/themes';

type Side = VendorValues['openingSide'];

const SIDES: Choice<Side>[] = [
  { value: 'iOwe', label: 'I owe' },
  { value: 'theyOwe', label: 'They owe me' },
];

/** Paper's SegmentedButtons are 40 high and cut their labels under large text. */
function SideButtons({
  side,
  onChange,
}: {
  side: Side;
  onChange: (side: Side) => void;
}): ReactNode {
  const { palette } = useAppTheme();
  const outline = { borderColor: palette.fieldOutline };
  return (
    <View
      role="radiogroup"
      style={[
        fieldStyles.outline,
        fieldStyles.clipped,
        styles.segments,
        outline,
      ]}
    >
      {SIDES.map(({ value, label }, index) => {
        const isChosen = value === side;
        return (
          <TouchableRipple
            key={value}
            role="radio"
            aria-label={label}
            aria-checked={isChosen}
            onPress={() => onChange(value)}
            style={[
              styles.segment,
              index > 0 && styles.divided,
              outline,
              isChosen && { backgroundColor: palette.greenTint },
            ]}
          >
            <View style={styles.content}>
              {isChosen && <Glyph name="check" tone="green" size={18} />}
              <AppText
                variant="label"
                tone={isChosen ? 'green' : 'text'}
                centered
                style={styles.label}
              >
                {label}
              </AppText>
            </View>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

export function OpeningBalanceFields({
  control,
}: {
  control: FormControl<VendorValues>;
}): ReactNode {
  const money = useMoney();
  const { field: side } = useController({ control, name: 'openingSide' });
  const minor = checkOpeningAmount(
    useWatch({ control, name: 'openingAmount' }),
    money,
  ).value;
  const who = side.value === 'iOwe' ? 'You owe' : 'They owe you';

  return (
    <>
      <TextField
        control={control}
        name="openingAmount"
        label="Opening balance"
        optional
        hint={
          minor > 0
            ? `${who} ${money.withSymbol(minor)} before the first entry`
            : 'What is owed before the first entry'
        }
        placeholder={money.plain(0)}
        keyboardType="decimal-pad"
      />
      <SideButtons side={side.value} onChange={side.onChange} />
    </>
  );
}

const styles = StyleSheet.create({
  segments: { alignItems: 'stretch' },
  segment: { flex: 1, justifyContent: 'center', padding: space.sm },
  divided: { borderStartWidth: 1 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  label: { flexShrink: 1 },
});
