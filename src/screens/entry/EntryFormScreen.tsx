import type { ReactNode } from 'react';
import { View } from 'react-native';
import { LeaveGuard } from '../../components/forms/LeaveGuard';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TitleBar } from '../../components/layout/TitleBar';
import { WrapRow } from '../../components/layout/WrapRow';
import { ActionButton } from '../../components/ui/ActionButton';
import { Panel } from '../../components/ui/Panel';
import { useIsCramped, useScaledBasis } from '../../hooks/textSize';
import type { RouteProps } from '../../navigation/routeParams';
import { useLedger } from '../../state/hooks';
import { AmountField } from './components/AmountField';
import { DeleteEntryButton } from './components/DeleteEntryButton';
import { PaidField } from './components/PaidField';
import { ReferenceField } from './components/ReferenceField';
import { TwinNotice } from './components/TwinNotice';
import { TypeAndDateFields } from './components/TypeAndDateFields';
import { VendorField } from './components/VendorField';
import { useEntryForm, type EntryTarget } from './useEntryForm';

function EntryForm(target: EntryTarget): ReactNode {
  const form = useEntryForm(target);
  const { control, ledger, stored, isSaving } = form;
  const title = `${stored ? 'Edit' : 'New'} ${form.values.type}`;

  // In very large text, anything pinned beside Save would leave no room for a field.
  const isCramped = useIsCramped();
  const half = useScaledBasis(104);

  const secondButton = stored ? (
    <DeleteEntryButton entry={stored} onDeleted={form.close} />
  ) : (
    <ActionButton
      label="Save and add another"
      outlined
      compact
      disabled={isSaving}
      onPress={form.saveAndAddAnother}
    />
  );
  const buttons = (
    <WrapRow of="blocks">
      {!isCramped && <View style={half}>{secondButton}</View>}
      <View style={half}>
        <ActionButton label="Save" busy={isSaving} onPress={form.save} />
      </View>
    </WrapRow>
  );

  return (
    <Screen
      header={<TitleBar title={title} subtitle={ledger.vendor.name} />}
      footer={
        <>
          {!isCramped && <TwinNotice form={form} />}
          {buttons}
        </>
      }
    >
      <ScrollBody>
        <Panel>
          <AmountField form={form} />
          {isCramped && <TwinNotice form={form} />}
          <TypeAndDateFields control={control} storedDate={stored?.date} />
          {stored && <VendorField form={form} />}
          {!stored && form.values.type === 'purchase' && (
            <PaidField form={form} />
          )}
        </Panel>
        <Panel>
          <TextField
            control={control}
            name="note"
            label="Note"
            optional
            hint="Shown on statements"
            multiline
          />
          <ReferenceField control={control} ledger={ledger} />
        </Panel>
        {isCramped && secondButton}
      </ScrollBody>
      <LeaveGuard
        hasChanges={form.hasChanges}
        isSaving={isSaving}
        isClosing={form.isClosing}
      />
    </Screen>
  );
}

export function EntryFormScreen({ route }: RouteProps<'EntryForm'>): ReactNode {
  const { vendorId, type, entryId } = route.params;
  const ledger = useLedger(vendorId);
  // A quick tap on a second row changes the params of the form that is opening.
  return (
    ledger && (
      <EntryForm
        key={entryId ?? type}
        ledger={ledger}
        type={type}
        entryId={entryId}
      />
    )
  );
}
