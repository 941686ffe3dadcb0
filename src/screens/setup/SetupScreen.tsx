import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BusinessFields } from '../../components/forms/BusinessFields';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ActionButton } from '../../components/ui/ActionButton';
import { AppText } from '../../components/ui/AppText';
import { Glyph } from '../../components/ui/Glyph';
import { Panel } from '../../components/ui/Panel';
import { PickBackupButton } from '../../components/ui/PickBackupButton';
import { DEFAULT_CURRENCY } from '../../domain/currencies';
import { checkSettings } from '../../domain/formRules';
import { useRecordForm } from '../../hooks/useRecordForm';
import { useStoreDispatch } from '../../state/hooks';
import { saveSettings } from '../../state/thunks/changes';
import { space } from '../../theme/sizes';
import { Welcome } from './components/Welcome';

export function SetupScreen(): ReactNode {
  const dispatch = useStoreDispatch();
  const { form, isSaving, submit } = useRecordForm(
    () => ({ businessName: '', currency: DEFAULT_CURRENCY }),
    checkSettings,
  );

  function save(): void {
    submit(draft => dispatch(saveSettings(draft)));
  }

  return (
    <Screen
      header={<Welcome />}
      footer={<ActionButton label="Save" busy={isSaving} onPress={save} />}
    >
      <ScrollBody>
        <Panel>
          <BusinessFields control={form.control} />
        </Panel>
        <PickBackupButton />
        <View style={styles.promise}>
          <Glyph name="cellphone-lock" tone="secondText" size={18} />
          <AppText variant="small" tone="secondText" style={styles.words}>
            No account. Your ledger stays on this phone.
          </AppText>
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  promise: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  words: { flexShrink: 1 },
});
