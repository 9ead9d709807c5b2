import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect, useState } from 'react';
import App from '../App.js';
import { devServices } from './devServices.js';
import { loadSampleWeek } from './loadSampleWeek.js';

export default function PhoneApp() {
  const [services] = useState(() => devServices(Constants.expoConfig.hostUri.split(':')[0]));

  useEffect(() => {
    const callback = () => loadSampleWeek(services).then(() => reloadAppAsync());
    registerDevMenuItems([{ name: 'Load a sample week', callback }]);
  }, [services]);

  return <App services={services} />;
}
