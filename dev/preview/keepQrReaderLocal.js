import { Asset } from 'expo-asset';
import readerWasm from 'zxing-wasm/reader/zxing_reader.wasm';

/** In a browser, expo-camera would fetch its QR reader from a CDN. */
export async function keepQrReaderLocal() {
  const { prepareZXingModule } = await import('barcode-detector');
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(readerWasm).uri } });
}
