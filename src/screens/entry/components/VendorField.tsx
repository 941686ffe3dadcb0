import { useRoute } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '../../../components/forms/Field';
import { FieldButton } from '../../../components/forms/FieldButton';
import type { RouteProps } from '../../../navigation/routeParams';
import { useOpenScreen } from '../../../navigation/useOpenScreen';
import type { EntryForm } from '../useEntryForm';

export function VendorField({ form }: { form: EntryForm }): ReactNode {
  const openScreen = useOpenScreen();
  const { chosenVendorId } =
    useRoute<RouteProps<'EntryForm'>['route']>().params;
  const { onChange } = useController({
    control: form.control,
    name: 'vendorId',
  }).field;

  useEffect(() => {
    if (chosenVendorId) {
      onChange(chosenVendorId);
    }
  }, [chosenVendorId, onChange]);

  return (
    <Field label="Vendor">
      <FieldButton
        label="Vendor"
        value={form.ledger.vendor.name}
        icon="chevron-right"
        onPress={() => openScreen('VendorChoice')}
      />
    </Field>
  );
}
