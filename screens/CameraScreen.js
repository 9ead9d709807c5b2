import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnalyze } from '../components/analyze/useAnalyze.js';
import Viewfinder from '../components/camera/Viewfinder.js';
import Touchable from '../components/Touchable.js';
import { useActions, useI18n } from '../contexts/AppContext.js';
import { WHITE } from '../theme/colors.js';
import { RADIUS, SIZE, SPACE } from '../theme/tokens.js';

export default function CameraScreen({ navigation, route }) {
  const { t } = useI18n();
  const { analyzePhoto, showError } = useActions();
  const analyze = useAnalyze();
  const camera = useRef(null);
  const [isReady, setReady] = useState(false);
  const { mode } = route.params;

  async function takePhoto() {
    setReady(false);
    try {
      const { uri } = await camera.current.takePictureAsync();
      navigation.goBack();
      analyze(() => analyzePhoto(mode, uri));
    } catch (error) {
      showError(error);
      setReady(true);
    }
  }

  return (
    <Viewfinder
      ref={camera}
      title={t(`mode.${mode}`)}
      hint={t(`camera.hint.${mode}`)}
      onCameraReady={() => setReady(true)}
    >
      <Touchable
        label={t('camera.shutter')}
        disabled={!isReady}
        onPress={takePhoto}
        style={styles.shutter}
      >
        <View style={styles.centre} />
      </Touchable>
    </Viewfinder>
  );
}

const styles = StyleSheet.create({
  shutter: {
    width: SIZE.shutter,
    height: SIZE.shutter,
    padding: SPACE.xs,
    borderWidth: SPACE.xs,
    borderColor: WHITE,
    borderRadius: RADIUS.round,
  },
  centre: { flex: 1, backgroundColor: WHITE, borderRadius: RADIUS.round },
});
