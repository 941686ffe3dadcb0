import fc from 'fast-check';
import { checkEntryAmount } from '../../src/domain/amountRules';
import { CURRENCIES } from '../../src/domain/currencies';
import { createMoneyFormat, toFieldText } from '../../src/domain/money';

const AT_HOME = `
  am-ET:ETB ar-EG:EGP ar-KW:KWD ar-LY:LYD ar-MA:MAD ar-SA:SAR ar-TN:TND bn-BD:BDT
  ckb-IQ:IQD cs-CZ:CZK da-DK:DKK de-AT:EUR de-CH:CHF de-DE:EUR dz-BT:BTN en-GH:GHS
  en-IN:INR en-KE:KES en-NG:NGN en-US:USD en-ZA:ZAR en-ZM:ZMW es-ES:EUR es-GT:GTQ
  es-PA:PAB es-PE:PEN es-VE:VES fa-AF:AFN fa-IR:IRR ff-Adlm-GN:GNF fr-CA:USD
  fr-CH:CHF fr-FR:EUR fr-HT:HTG fr-SN:XOF fr-TN:TND he-IL:ILS hu-HU:HUF id-ID:IDR
  ja-JP:JPY km-KH:KHR mk-MK:MKD mr-IN:INR my-MM:MMK ne-NP:NPR nl-CW:XCG pl-PL:PLN
  pt-BR:BRL ro-MD:MDL ru-RU:RUB si-LK:LKR sv-SE:SEK sw-TZ:TZS th-TH:THB tr-TR:TRY
  ur-PK:PKR uz-UZ:UZS vi-VN:VND zh-CN:CNY`
  .trim()
  .split(/\s+/)
  .map(pair => pair.split(':'));

const anyAmount = fc.oneof(
  fc.integer({ min: 1, max: 999_999_99 }),
  fc.integer({ min: 1, max: 99_999_999_999 }),
);

/** What is read back from the amount with its sign, without it, and as a field holds it. */
function readingsOf(minor, money) {
  return [
    money.withSymbol(minor),
    money.plain(minor),
    toFieldText(minor, money),
  ].map(shown => checkEntryAmount(shown, money, 'payment').value);
}

test.each(AT_HOME)(
  'whatever %s shows in %s can be pasted back',
  (locale, currency) => {
    const money = createMoneyFormat(locale, currency);
    fc.assert(
      fc.property(anyAmount, minor => {
        expect(readingsOf(minor, money)).toEqual([minor, minor, minor]);
      }),
    );
  },
);

test('so can any currency on any of those phones', () => {
  const anyLocale = fc.constantFrom(...AT_HOME.map(([locale]) => locale));
  // The escudo's sign is its decimal mark.
  const anyCurrency = fc
    .constantFrom(...CURRENCIES.map(({ value }) => value))
    .filter(code => code !== 'CVE');

  fc.assert(
    fc.property(
      anyLocale,
      anyCurrency,
      anyAmount,
      (locale, currency, minor) => {
        expect(readingsOf(minor, createMoneyFormat(locale, currency))).toEqual([
          minor,
          minor,
          minor,
        ]);
      },
    ),
    { numRuns: 2000 },
  );
});
