import { checkOpeningAmount } from './amountRules';
import { checkName, checkOptionalText } from './fieldRules';
import { foldName } from './folding';
import { MAX_LENGTH } from './limits';
import type { MoneyFormat } from './money';
import type { Ledgers, SettingsDraft, VendorDraft } from './records';

/** What a form would store. The draft counts only if no field has an error. */
export interface FormCheck<Values, Draft> {
  draft: Draft;
  errors: Partial<Record<keyof Values, string>>;
}

// A form holds its record's id from the start, so a repeated save stores one record.

export interface VendorValues {
  id: string;
  name: string;
  openingAmount: string;
  openingSide: 'iOwe' | 'theyOwe';
  phone: string;
  note: string;
}

export function checkSettings(
  values: SettingsDraft,
): FormCheck<SettingsDraft, SettingsDraft> {
  const name = checkName(
    values.businessName,
    MAX_LENGTH.businessName,
    'Enter your business name',
  );
  return {
    draft: { businessName: name.value, currency: values.currency },
    errors: { businessName: name.error },
  };
}

/** A vendor may always keep its name, even if another that is stored has it too. */
function isNameTaken({ id, name }: VendorValues, ledgers: Ledgers): boolean {
  const folded = foldName(name);
  const holders = Object.values(ledgers).filter(
    ({ vendor }) => foldName(vendor.name) === folded,
  );
  return holders.length > 0 && !holders.includes(ledgers[id]);
}

export function checkVendor(
  values: VendorValues,
  money: MoneyFormat,
  ledgers: Ledgers,
): FormCheck<VendorValues, VendorDraft> {
  const name = checkName(
    values.name,
    MAX_LENGTH.vendorName,
    "Enter the vendor's name",
  );
  const opening = checkOpeningAmount(values.openingAmount, money);
  const phone = checkOptionalText(values.phone, MAX_LENGTH.phone);
  const note = checkOptionalText(values.note, MAX_LENGTH.note);
  const isAdvance = values.openingSide === 'theyOwe' && opening.value > 0;

  return {
    draft: {
      id: values.id,
      name: name.value,
      phone: phone.value,
      note: note.value,
      openingBalanceMinor: isAdvance ? -opening.value : opening.value,
    },
    errors: {
      name: isNameTaken(values, ledgers)
        ? 'A vendor with this name exists'
        : name.error,
      openingAmount: opening.error,
      phone: phone.error,
      note: note.error,
    },
  };
}
