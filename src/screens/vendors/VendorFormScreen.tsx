import type { ReactNode } from 'react';
import { v4 as uuid } from 'uuid';
import { LeaveGuard } from '../../components/forms/LeaveGuard';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { TitleBar } from '../../components/layout/TitleBar';
import { ActionButton } from '../../components/ui/ActionButton';
import { Panel } from '../../components/ui/Panel';
import { checkVendor, type VendorValues } from '../../domain/formRules';
import { toFieldText, type MoneyFormat } from '../../domain/money';
import type { Vendor, VendorDraft } from '../../domain/records';
import { isolate } from '../../domain/text';
import { useRecordForm } from '../../hooks/useRecordForm';
import type { RouteProps } from '../../navigation/routeParams';
import { showSuccess } from '../../services/toasts';
import {
  useMoney,
  useStoreDispatch,
  useStoreSelector,
} from '../../state/hooks';
import { selectLedgers } from '../../state/selectors/book';
import { saveVendor } from '../../state/thunks/changes';
import { OpeningBalanceFields } from './components/OpeningBalanceFields';

function startingValues(
  vendor: Vendor | undefined,
  money: MoneyFormat,
): VendorValues {
  const openingMinor = vendor?.openingBalanceMinor ?? 0;
  return {
    id: vendor?.id ?? uuid(),
    name: vendor?.name ?? '',
    openingAmount: openingMinor === 0 ? '' : toFieldText(openingMinor, money),
    openingSide: openingMinor < 0 ? 'theyOwe' : 'iOwe',
    phone: vendor?.phone ?? '',
    note: vendor?.note ?? '',
  };
}

export function VendorFormScreen({
  route,
}: RouteProps<'VendorForm'>): ReactNode {
  const { vendorId } = route.params;
  const dispatch = useStoreDispatch();
  const money = useMoney();
  const ledgers = useStoreSelector(selectLedgers);
  const stored = vendorId ? ledgers[vendorId]?.vendor : undefined;
  const { form, isSaving, isClosing, submit, close } = useRecordForm(
    () => startingValues(stored, money),
    (values: VendorValues) => checkVendor(values, money, ledgers),
  );
  const { control } = form;

  async function save(draft: VendorDraft): Promise<void> {
    await dispatch(saveVendor(draft));
    showSuccess(`Saved ${isolate(draft.name)}`);
    close();
  }

  return (
    <Screen
      header={<TitleBar title={stored ? 'Edit vendor' : 'New vendor'} />}
      footer={
        <ActionButton
          label="Save"
          busy={isSaving}
          onPress={() => submit(save)}
        />
      }
    >
      <ScrollBody>
        <Panel>
          <TextField
            control={control}
            name="name"
            label="Name"
            autoFocus={!stored}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('openingAmount')}
          />
          <OpeningBalanceFields control={control} />
        </Panel>
        <Panel>
          <TextField
            control={control}
            name="phone"
            label="Phone"
            optional
            keyboardType="phone-pad"
          />
          <TextField
            control={control}
            name="note"
            label="Note"
            optional
            hint="Only you see this"
            multiline
          />
        </Panel>
      </ScrollBody>
      <LeaveGuard
        hasChanges={form.formState.isDirty}
        isSaving={isSaving}
        isClosing={isClosing}
      />
    </Screen>
  );
}
