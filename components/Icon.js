import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet } from 'react-native';
import { useI18n, useTheme } from '../contexts/AppContext.js';
import { SIZE } from '../theme/tokens.js';

const POINTS_ALONG_THE_TEXT = ['chevron-left', 'chevron-right', 'undo'];

export default function Icon({ name, tone = 'text', color, size = SIZE.icon }) {
  const { colors } = useTheme();
  const { isRightToLeft } = useI18n();
  const isMirrored = isRightToLeft && POINTS_ALONG_THE_TEXT.includes(name);
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
