import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { BusinessFields } from '../../../components/forms/BusinessFields';
import { LeaveGuard } from '../../../components/forms/LeaveGuard';
import { ConfirmDialog } from '../../../components/modals/ConfirmDialog';
import { ActionButton } from '../../../components/ui/ActionButton';
import { checkSettings } from '../../../domain/formRules';
import type { SettingsDraft } from '../../../domain/records';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { showSuccess } from '../../../services/toasts';
import { useStoreDispatch, useStoreSelector } from '../../../state/hooks';
import {
  selectBusinessName,
  selectCurrency,
  selectVendorCount,
} from '../../../state/selectors/book';
import { saveSettings } from '../../../state/thunks/changes';
import { TitledCard } from './TitledCard';

export function BusinessCard(): ReactNode {
  const dispatch = useStoreDispatch();
  const businessName = useStoreSelector(selectBusinessName);
  const currency = useStoreSelector(selectCurrency);
  const hasVendors = useStoreSelector(selectVendorCount) > 0;
  const [isAsking, setAsking] = useState(false);
  const { form, isSaving, isClosing, submit } = useRecordForm(
    () => ({ businessName, currency }),
    checkSettings,
  );

  async function store(draft: SettingsDraft): Promise<void> {
    setAsking(false);
    await dispatch(saveSettings(draft));
    form.reset(draft, { keepFieldsRef: true });
    Keyboard.dismiss();
    showSuccess('Settings saved');
  }

  async function askOrStore(draft: SettingsDraft): Promise<void> {
    if (hasVendors && draft.currency !== currency) {
      setAsking(true);
    } else {
      await store(draft);
    }
  }

  return (
    <TitledCard title="Business">
      <BusinessFields control={form.control} />
      <ActionButton
        label="Save"
        busy={isSaving}
        onPress={() => submit(askOrStore)}
      />
      {isAsking && (
        <ConfirmDialog
          icon="swap-horizontal"
          accent="green"
          title={`Change the currency to ${form.getValues('currency')}?`}
          message="Every amount keeps its number and gets the new sign. Nothing is converted."
          verb="Change"
          onConfirm={() => submit(store)}
          onCancel={() => setAsking(false)}
        />
      )}
      <LeaveGuard
        hasChanges={form.formState.isDirty}
        isSaving={isSaving}
        isClosing={isClosing}
      />
    </TitledCard>
  );
}
