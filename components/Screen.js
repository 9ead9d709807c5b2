import { BlurTargetView } from 'expo-blur';
import { useRef, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../contexts/AppContext.js';
import { SIZE, SPACE } from '../theme/tokens.js';
import Frosted from './Frosted.js';
import { useKeyboardHeight } from './useKeyboardHeight.js';

/**
 * The frame of every page. The `footer` floats over the foot of the content. While the keyboard is
 * up it docks between the two, so that it covers no field. A page that brings its own list sets
 * `scrolls` to false.
 */
export default function Screen({ header, footer, scrolls = true, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const content = useRef(null);
  const [footerHeight, setFooterHeight] = useState(0);
  const isKeyboardShown = useKeyboardHeight() > 0;
  const isFooterFloating = Boolean(footer) && !isKeyboardShown;

  const page = { backgroundColor: colors.page };
  const roomBelow = { paddingBottom: SPACE.xl + (isFooterFloating ? footerHeight : insets.bottom) };
  const footerLook = {
    backgroundColor: colors.frost,
    borderColor: colors.border,
    paddingBottom: isKeyboardShown ? SPACE.md : Math.max(insets.bottom, SPACE.md),
  };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, page, { paddingTop: insets.top }]}
    >
      {header}
      <BlurTargetView ref={content} style={[styles.fill, page]}>
        {scrolls ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, roomBelow]}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </BlurTargetView>
      {footer && (
        <Frosted
          target={content}
          style={isFooterFloating && styles.floating}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <View style={[styles.footer, footerLook]}>{footer}</View>
        </Frosted>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.md, paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm },
  floating: { position: 'absolute', bottom: 0, start: 0, end: 0 },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.gutter,
    paddingTop: SPACE.md,
    borderTopWidth: SIZE.border,
  },
});
