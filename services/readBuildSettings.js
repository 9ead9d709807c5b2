/** The settings that a build was made with. Throws an error that names a missing or wrong one. */
export function readBuildSettings() {
  // Expo writes each value into the bundle, and only where its name is spelt out in full.
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  const providerName = process.env.EXPO_PUBLIC_MODEL_PROVIDER?.trim();
  const premiumForAll = process.env.EXPO_PUBLIC_PREMIUM_FOR_ALL || 'false';

  if (!/^https:\/\/[^\s/]\S*$/.test(apiUrl)) {
    throw new Error("EXPO_PUBLIC_API_URL must be the server's address, starting with https://.");
  }
  if (!providerName) {
    throw new Error('EXPO_PUBLIC_MODEL_PROVIDER must name the provider that receives the meals.');
  }
  if (!['true', 'false'].includes(premiumForAll)) {
    throw new Error('EXPO_PUBLIC_PREMIUM_FOR_ALL must be true or false.');
  }
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    providerName,
    premiumForAll: premiumForAll === 'true',
  };
}
