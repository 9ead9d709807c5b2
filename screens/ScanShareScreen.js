import { codeInShareLink } from '@bilberry/domain/shares.js';
import { useEffect, useState } from 'react';
import Button from '../components/Button.js';
import CameraDenied from '../components/camera/CameraDenied.js';
import { useCameraAccess } from '../components/camera/useCameraAccess.js';
import Viewfinder from '../components/camera/Viewfinder.js';
import EmptyState from '../components/EmptyState.js';
import Header from '../components/Header.js';
import OfflineBanner from '../components/OfflineBanner.js';
import Screen from '../components/Screen.js';
import { useOnce } from '../components/useOnce.js';
import { useActions, useAppState, useI18n } from '../contexts/AppContext.js';

const QR_ONLY = { barcodeTypes: ['qr'] };

export default function ScanShareScreen({ navigation }) {
  const { t } = useI18n();
  const { fetchShare } = useActions();
  const { isGranted, isDenied, ask } = useCameraAccess();
  const isOffline = useAppState((state) => state.isOffline);
  const [sawOtherCode, setSawOtherCode] = useState(false);
  const [error, setError] = useState(null);

  useEffect(() => {
    if (!isOffline) ask();
  }, [ask, isOffline]);

  // The camera reports a code many times a second for as long as it is in view.
  const open = useOnce(async (code) => {
    const outcome = await fetchShare(code);
    if (outcome.share) navigation.replace('Import', { share: outcome.share });
    else if (outcome.error === 'cancelled') navigation.goBack();
    else setError(outcome.error);
    return Boolean(outcome.share) || outcome.error === 'cancelled';
  });

  function read({ data }) {
    const code = codeInShareLink(data);
    setSawOtherCode(code === null);
    if (code) open(code);
  }

  if (isGranted && !isOffline && !error) {
    return (
      <Viewfinder
        title={t('scan.title')}
        hint={sawOtherCode ? t('scan.otherCode') : t('scan.hint')}
        barcodeScannerSettings={QR_ONLY}
        onBarcodeScanned={read}
      />
    );
  }
  return (
    <Screen header={<Header title={t('scan.title')} />}>
      <OfflineBanner feature="share" />
      {isDenied && <CameraDenied message="camera.denied.scan" />}
      {error && (
        <EmptyState
          icon="qrcode-remove"
          title={t(`error.${error}.title`)}
          body={t(`error.${error}.body`)}
        >
          <Button label={t('scan.again')} onPress={() => setError(null)} />
        </EmptyState>
      )}
    </Screen>
  );
}
