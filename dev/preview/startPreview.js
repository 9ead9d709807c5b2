import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { StyleSheet, View } from 'react-native';
import App from '../../App.js';
import { loadSampleWeek } from '../loadSampleWeek.js';
import { keepQrReaderLocal } from './keepQrReaderLocal.js';
import { previewServices } from './previewServices.js';

// A phone mirrors left-aligned text by itself.
const MIRRORED_TEXT = '[style*="text-align: left"] { text-align: right !important }';

/** The app in a browser, with stand-ins for what a browser lacks. */
export async function startPreview() {
  const services = previewServices();
  await Promise.all([loadAsync({ MaterialDesignIcons: iconFont }), keepQrReaderLocal()]);

  if (window.location.search === '?sample') {
    await loadSampleWeek(services);
    window.history.replaceState(null, '', '/');
  }

  const isMirrored = services.direction.isRightToLeft();
  registerRootComponent(() => (
    <View dir={isMirrored ? 'rtl' : 'ltr'} style={styles.page}>
      {isMirrored && <style>{MIRRORED_TEXT}</style>}
      <App services={services} />
    </View>
  ));
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'clip' },
});
