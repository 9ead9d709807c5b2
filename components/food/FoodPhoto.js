import { BlurTargetView } from 'expo-blur';
import { useRef } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/AppContext.js';
import { RADIUS, SIZE, SPACE } from '../../theme/tokens.js';
import FrostedLabel from '../FrostedLabel.js';

export default function FoodPhoto({ photo, description, label }) {
  const { photos } = useServices();
  const picture = useRef(null);
  return (
    <View style={styles.frame}>
      <BlurTargetView ref={picture}>
        <Image alt={description} source={{ uri: photos.uri(photo) }} style={styles.photo} />
      </BlurTargetView>
      <FrostedLabel target={picture} label={label} style={styles.label} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.photo, overflow: 'hidden' },
  photo: { height: SIZE.photo },
  label: { position: 'absolute', top: SPACE.md, start: SPACE.md },
});
