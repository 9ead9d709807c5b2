import { StyleSheet, View } from 'react-native';
import { createAnimatedComponent, useAnimatedProps } from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';
import { useI18n } from '../../contexts/AppContext.js';
import { NUTRIENT_LOOK, TINT, tint } from '../../theme/colors.js';
import { SIZE, TEXT_GROWTH } from '../../theme/tokens.js';
import Text from '../Text.js';
import { useFill } from '../useFill.js';

const Arc = createAnimatedComponent(Circle);
const CENTRE = SIZE.ring / 2;
const CIRCLE = {
  cx: CENTRE,
  cy: CENTRE,
  r: CENTRE - SIZE.ringStroke / 2,
  strokeWidth: SIZE.ringStroke,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;

export default function CalorieRing({ kcal, target }) {
  const { t, format } = useI18n();
  const { color } = NUTRIENT_LOOK.kcal;
  const fill = useFill(kcal / target);
  const arc = useAnimatedProps(() => ({ strokeDashoffset: CIRCUMFERENCE * (1 - fill.get()) }));
  const left = Math.round(target - kcal);
  const words = { align: 'center', maxFontSizeMultiplier: TEXT_GROWTH.bounded };

  return (
    <View accessible style={styles.ring}>
      <Svg width={SIZE.ring} height={SIZE.ring} style={styles.fromTheTop}>
        <Circle {...CIRCLE} stroke={tint(color, TINT.track)} />
        <Arc
          {...CIRCLE}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={CIRCUMFERENCE}
          animatedProps={arc}
        />
      </Svg>
      <Text type="value" {...words}>
        {format.number(Math.abs(left))}
      </Text>
      <Text type="badge" tone="secondary" {...words}>
        {left >= 0 ? t('dashboard.kcalLeft') : t('dashboard.kcalOver')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE.ring, height: SIZE.ring, justifyContent: 'center', padding: SIZE.ringStroke },
  fromTheTop: { position: 'absolute', top: 0, start: 0, transform: [{ rotate: '-90deg' }] },
});
