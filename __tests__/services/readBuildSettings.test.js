import { readBuildSettings } from '../../services/readBuildSettings.js';

function builtWith(settings) {
  Object.assign(process.env, {
    EXPO_PUBLIC_API_URL: 'https://api.example.com',
    EXPO_PUBLIC_MODEL_PROVIDER: 'Example AI',
    EXPO_PUBLIC_PREMIUM_FOR_ALL: '',
    ...settings,
  });
  return readBuildSettings();
}

test('a server and a provider are enough', () => {
  expect(builtWith({})).toEqual({
    apiUrl: 'https://api.example.com',
    providerName: 'Example AI',
    premiumForAll: false,
  });
});

test("a slash at the end of the server's address is dropped", () => {
  const { apiUrl } = builtWith({ EXPO_PUBLIC_API_URL: 'https://example.com/api/' });

  expect(apiUrl).toBe('https://example.com/api');
});

test('Premium can be given to everyone', () => {
  expect(builtWith({ EXPO_PUBLIC_PREMIUM_FOR_ALL: 'true' }).premiumForAll).toBe(true);
});

test.each([
  ['EXPO_PUBLIC_API_URL', ''],
  ['EXPO_PUBLIC_API_URL', 'http://api.example.com'],
  ['EXPO_PUBLIC_API_URL', 'https://'],
  ['EXPO_PUBLIC_MODEL_PROVIDER', ' '],
  ['EXPO_PUBLIC_PREMIUM_FOR_ALL', 'yes'],
])('%s set to "%s" is refused by name', (name, value) => {
  expect(() => builtWith({ [name]: value })).toThrow(name);
});
