import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import App from './App.js';
import { createApi } from './services/api.js';
import { healthConnect } from './services/health/healthConnect.js';
import { healthKit } from './services/health/healthKit.js';
import { phoneServices } from './services/phoneServices.js';
import { readBuildSettings } from './services/readBuildSettings.js';
import { createReleaseBilling } from './services/releaseBilling.js';

const { apiUrl, providerName, premiumForAll } = readBuildSettings();

const services = {
  ...phoneServices,
  api: createApi(apiUrl),
  billing: createReleaseBilling({ premiumForAll }),
  health: Platform.select({ ios: healthKit, android: healthConnect }),
  providerName,
};

function Bilberry() {
  return <App services={services} />;
}

registerRootComponent(Bilberry);
