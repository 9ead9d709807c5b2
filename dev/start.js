import concurrently from 'concurrently';

const apiPort = process.env.PORT || 3000;
const appPort = process.env.RCT_METRO_PORT || 8081;

console.log(`
Bilberry is starting.

  In a browser   http://localhost:${appPort}
  With a week of sample data   http://localhost:${appPort}/?sample
  On a phone     open the development build on this network and choose this computer
  The API        http://localhost:${apiPort}
`);

const app = {
  name: 'app',
  command: 'expo start --dev-client',
  env: {
    EXPO_OFFLINE: 1,
    EXPO_NO_TELEMETRY: 1,
    EXPO_UNSTABLE_HEADLESS: 1,
    EXPO_PUBLIC_DEV_API_PORT: apiPort,
  },
};
const api = { name: 'api', command: 'node server.js' };

concurrently([api, app], { killOthersOn: ['failure', 'success'] }).result.catch(() => {
  process.exitCode = 1;
});
