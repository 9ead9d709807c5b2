import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useI18n } from '../../contexts/AppContext.js';
import { NUTRIENT_LOOK } from '../../theme/colors.js';
import { MOTION, SIZE, SPACE } from '../../theme/tokens.js';
import Card from '../Card.js';
import IconTile from '../IconTile.js';
import Text from '../Text.js';

const FOODS = [
  {
    id: 'eggs',
    icon: 'egg-fried',
    look: 'carbsG',
    tilt: '-4deg',
    place: { top: '6%', start: '6%' },
  },
  { id: 'salad', icon: 'leaf', look: 'proteinG', tilt: '3deg', place: { top: '21%', end: '5%' } },
  {
    id: 'noodles',
    icon: 'noodles',
    look: 'kcal',
    tilt: '2deg',
    place: { top: '37%', start: '12%' },
  },
  { id: 'coffee', icon: 'coffee', look: 'fiberG', tilt: '-3deg', place: { top: '53%', end: '9%' } },
  { id: 'fish', icon: 'fish', look: 'fatG', tilt: '-2deg', place: { top: '69%', start: '4%' } },
  {
    id: 'soup',
    icon: 'pot-steam',
    look: 'sodiumMg',
    tilt: '4deg',
    place: { top: '85%', end: '12%' },
  },
];

function DriftingFood({ food: { id, icon, look, tilt, place }, order }) {
  const { t } = useI18n();
  const lift = useSharedValue(0);
  const drift = useAnimatedStyle(() => ({
    transform: [{ translateY: lift.get() }, { rotate: tilt }],
  }));

  useEffect(() => {
    const rise = withTiming(-SPACE.md, { duration: MOTION.float + order * MOTION.standard });
    lift.set(withRepeat(rise, -1, true));
  }, [lift, order]);

  return (
    <Animated.View style={[styles.food, place, drift]}>
      <Card style={styles.label}>
        <IconTile icon={icon} color={NUTRIENT_LOOK[look].color} size={SIZE.smallTile} />
        <Text type="label" allowFontScaling={false}>
          {t(`welcome.food.${id}`)}
        </Text>
      </Card>
    </Animated.View>
  );
}

/** The decoration behind Welcome's card. */
export default function DriftingFoods() {
  return (
    <View aria-hidden style={styles.area}>
      {FOODS.map((food, order) => (
        <DriftingFood key={food.id} food={food} order={order} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  area: { height: '52%', minHeight: FOODS.length * SIZE.shutter },
  food: { position: 'absolute' },
  label: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.sm,
    paddingEnd: SPACE.lg,
  },
});
