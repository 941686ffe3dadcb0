// Must come first: uuid needs crypto.getRandomValues, which Hermes lacks.
import 'react-native-get-random-values';
import { AppRegistry } from 'react-native';
import { name } from './app.json';
import { App } from './src/app/App';
import { createPhoneServices } from './src/phone/phoneServices';
import { createAppStore } from './src/state/store';

const services = createPhoneServices();
const store = createAppStore(services);

function Dueleaf() {
  return <App services={services} store={store} />;
}

AppRegistry.registerComponent(name, () => Dueleaf);
