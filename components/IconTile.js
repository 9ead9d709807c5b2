import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/AppContext.js';
import { TILE_SHEEN, WHITE } from '../theme/colors.js';
import { SIZE } from '../theme/tokens.js';
import Icon from './Icon.js';

export default function IconTile({ icon, color, size = SIZE.tile }) {
  const { colors } = useTheme();
  const shape = {
    width: size,
    height: size,
    borderRadius: size / 3,
    backgroundColor: color ?? colors.tile,
  };
  return (
    <LinearGradient colors={TILE_SHEEN} start={[0, 0]} end={[1, 1]} style={[styles.tile, shape]}>
      <Icon name={icon} color={WHITE} size={Math.round(size * 0.55)} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
