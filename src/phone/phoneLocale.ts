import { Platform, Settings } from 'react-native';

// "en_US@rg=inzzzz" is American English with the region set to India.
const WITH_REGION = /^([a-z]+(?:-[A-Z][a-z]{3})?).*[@;]rg=([a-z]{2})/;

/** The phone's language and region. On iOS, Hermes drops a region that was set apart from the language. */
export function phoneLocale(): string {
  const chosen =
    Platform.OS === 'ios'
      ? WITH_REGION.exec(Settings.get('AppleLocale'))
      : null;
  if (!chosen) {
    return new Intl.NumberFormat().resolvedOptions().locale;
  }
  const [, language, region] = chosen;
  return `${language}-${region.toUpperCase()}`;
}
