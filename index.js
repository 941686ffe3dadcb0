// Must come first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/app/App';
import { PhoneDayPicker } from './src/services/dayPicking/PhoneDayPicker';
import { phonePdfRenderer } from './src/services/pdf/phonePdfRenderer';
import { phoneSharer } from './src/services/sharing/phoneSharer';
import { phoneStorage } from './src/services/storage/phoneStorage';

/** @type {import('./src/services/services').Services} */
const services = {
  storage: phoneStorage,
  pdfRenderer: phonePdfRenderer,
  sharer: phoneSharer,
  DayPicker: PhoneDayPicker,
  locale: new Intl.NumberFormat().resolvedOptions().locale,
};

function Dueleaf() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Dueleaf);
