import { launchImageLibraryAsync } from 'expo-image-picker';

/** Opens the system's picker, which needs no permission. Resolves to a temporary uri, or null. */
export async function pickPhoto() {
  const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
  return canceled ? null : assets[0].uri;
}
