import { StyleSheet, TextInput } from 'react-native';
import { useI18n, useTheme } from '../contexts/AppContext.js';
import { SIZE, TEXT_GROWTH, TYPE } from '../theme/tokens.js';

/** A bare text input in the app's type and colours. Unlike text, it is not mirrored for us. */
export default function Input({ label, style, ...props }) {
  const { colors, scheme } = useTheme();
  const { isRightToLeft } = useI18n();
  return (
    <TextInput
      aria-label={label}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={TEXT_GROWTH.free}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accent}
      style={[
        TYPE.input,
        styles.input,
        { color: colors.text, textAlign: isRightToLeft ? 'right' : 'left' },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touch,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
