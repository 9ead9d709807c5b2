import { BlurTargetView } from 'expo-blur';
import { CameraView } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Path, Svg } from 'react-native-svg';
import { useI18n } from '../../contexts/AppContext.js';
import { BLACK, WHITE } from '../../theme/colors.js';
import { SPACE } from '../../theme/tokens.js';
import FrostedLabel from '../FrostedLabel.js';
import Header from '../Header.js';

const CORNERS =
  'M2 22V12Q2 2 12 2H22 M78 2H88Q98 2 98 12V22 M98 78V88Q98 98 88 98H78 M22 98H12Q2 98 2 88V78';

/** The full-screen camera with its corner frame. Other props go to the CameraView. */
export default function Viewfinder({ title, hint, children, ...camera }) {
  const { t } = useI18n();
  const preview = useRef(null);
  const [hasFailed, setFailed] = useState(false);
  return (
    <SafeAreaView style={styles.page}>
      <StatusBar style="light" />
      <BlurTargetView ref={preview} style={StyleSheet.absoluteFill}>
        <CameraView
          style={StyleSheet.absoluteFill}
          onMountError={() => setFailed(true)}
          {...camera}
        />
      </BlurTargetView>
      <Header backIcon="close">
        <FrostedLabel target={preview} label={title} style={styles.title} />
      </Header>
      <View style={styles.frame}>
        <Svg viewBox="0 0 100 100" width="100%" height="100%">
          <Path d={CORNERS} stroke={WHITE} strokeWidth={1.4} strokeLinecap="round" fill="none" />
        </Svg>
      </View>
      <View style={styles.controls}>
        <FrostedLabel target={preview} label={hasFailed ? t('camera.failed') : hint} />
        {children}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: BLACK },
  title: { alignSelf: 'center' },
  frame: { flex: 1, marginHorizontal: SPACE.xxl * 2, marginVertical: SPACE.lg },
  controls: { alignItems: 'center', gap: SPACE.xl, padding: SPACE.xxl },
});
