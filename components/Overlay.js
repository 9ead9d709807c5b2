import { useEffect } from 'react';
import { BackHandler, KeyboardAvoidingView, Platform, Pressable, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useActions, useBackdrop, useTheme } from '../contexts/AppContext.js';
import { SPACE } from '../theme/tokens.js';
import Frosted from './Frosted.js';

function useAndroidBack(onBack) {
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack?.();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}

/** Covers the whole app with a blur, under a sheet, a dialog or the veil. It takes Android's Back. */
export default function Overlay({ blur, justify, onBack, onPressOutside, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const backdrop = useBackdrop();
  const { countOverlay } = useActions();
  useAndroidBack(onBack);

  // While any overlay is up, App hides the screens behind it from screen readers.
  useEffect(() => {
    countOverlay(1);
    return () => countOverlay(-1);
  }, [countOverlay]);

  return (
    <Portal>
      <KeyboardAvoidingView
        role="dialog"
        aria-modal
        onAccessibilityEscape={onBack}
        behavior="padding"
        style={[styles.overlay, { justifyContent: justify, paddingTop: insets.top + SPACE.xxl }]}
      >
        <Frosted target={backdrop} intensity={blur} style={StyleSheet.absoluteFill} />
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onPressOutside}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
        {children}
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
});
