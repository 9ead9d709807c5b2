import { useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useI18n, useTheme } from '../contexts/AppContext.js';
import { BLUR, MOTION, RADIUS, SIZE, SPACE, TEXT_GROWTH } from '../theme/tokens.js';
import IconButton from './IconButton.js';
import IconTile from './IconTile.js';
import Overlay from './Overlay.js';
import Row from './Row.js';
import Text from './Text.js';

const CLOSING_DRAG = 100;

/** Slides the sheet up, and lets the user drag it down to close it. */
function useSlide(onClose) {
  const drop = useSharedValue(useWindowDimensions().height);
  const position = useAnimatedStyle(() => ({ transform: [{ translateY: drop.get() }] }));

  useEffect(() => {
    drop.set(withTiming(0, { duration: MOTION.standard }));
  }, [drop]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .onChange(({ translationY }) => drop.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) =>
      translationY > CLOSING_DRAG ? onClose() : drop.set(withTiming(0)),
    );

  return { position, drag };
}

/**
 * Shown for as long as it is rendered. A form keeps its state in a child of the sheet: state from
 * outside reaches the portal a frame late, which makes the cursor of a text field jump.
 */
export default function Sheet({ icon, title, onClose, footer, children }) {
  const { t } = useI18n();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { position, drag } = useSlide(onClose);
  const pressOutside = () => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose());

  return (
    <Overlay blur={BLUR.sheet} justify="flex-end" onBack={onClose} onPressOutside={pressOutside}>
      <Animated.View
        style={[
          styles.sheet,
          { backgroundColor: colors.page, paddingBottom: insets.bottom },
          position,
        ]}
      >
        <GestureDetector gesture={drag}>
          <View collapsable={false} style={styles.head}>
            <View style={[styles.handle, { backgroundColor: colors.border }]} />
            <Row gap="md">
              <IconTile icon={icon} />
              <Text
                type="section"
                role="heading"
                numberOfLines={2}
                maxFontSizeMultiplier={TEXT_GROWTH.bounded}
                style={styles.title}
              >
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </Row>
          </View>
        </GestureDetector>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
        {footer && <View style={styles.content}>{footer}</View>}
      </Animated.View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, borderTopStartRadius: RADIUS.sheet, borderTopEndRadius: RADIUS.sheet },
  head: { gap: SPACE.md, paddingHorizontal: SPACE.xl, paddingVertical: SPACE.md },
  handle: {
    alignSelf: 'center',
    width: SIZE.tile,
    height: SIZE.thinBar,
    borderRadius: RADIUS.round,
  },
  title: { flex: 1 },
  content: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.lg,
  },
});
