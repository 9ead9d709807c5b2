import { Image, StyleSheet } from 'react-native';
import { useServices } from '../contexts/AppContext.js';
import { RADIUS, SIZE } from '../theme/tokens.js';
import IconTile from './IconTile.js';

/** A food's photo, or a tile with `icon` in its place. */
export default function Thumbnail({ photo, icon, color }) {
  const { photos } = useServices();
  if (!photo) return <IconTile icon={icon} color={color} size={SIZE.thumbnail} />;
  return <Image aria-hidden source={{ uri: photos.uri(photo) }} style={styles.photo} />;
}

const styles = StyleSheet.create({
  photo: { width: SIZE.thumbnail, height: SIZE.thumbnail, borderRadius: RADIUS.card },
});
