import { Text as PaperText } from 'react-native-paper';
import { useI18n, useTheme } from '../contexts/AppContext.js';
import { TEXT_GROWTH } from '../theme/tokens.js';
import { typeStyle } from '../theme/typeStyle.js';

/** `type` names a text style and `tone` a colour. The phone mirrors 'left' in Arabic. */
export default function Text({ type = 'body', tone = 'text', align = 'left', style, ...props }) {
  const { colors } = useTheme();
  const { direction, language } = useI18n();
  const look = { color: colors[tone], textAlign: align, writingDirection: direction };
  return (
    <PaperText
      maxFontSizeMultiplier={TEXT_GROWTH.free}
      style={[typeStyle(type, language), look, style]}
      {...props}
    />
  );
}
