import { registerRootComponent, reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import App from '../App.js';
import { devServices } from './devServices.js';
import { loadSampleWeek } from './loadSampleWeek.js';

/** The app in a development build. The dev API runs on the same computer as Metro. */
export function startOnPhone() {
  const [metroHost] = Constants.expoConfig.hostUri.split(':');
  const services = devServices(metroHost);

  const callback = () => loadSampleWeek(services).then(() => reloadAppAsync());
  registerDevMenuItems([{ name: 'Load a sample week', callback }]);
  registerRootComponent(() => <App services={services} />);
}
