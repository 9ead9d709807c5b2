import { targetsFor } from '@bilberry/domain/targets.js';
import { StyleSheet } from 'react-native';
import { useI18n } from '../../contexts/AppContext.js';
import { NUTRIENT_LOOK } from '../../theme/colors.js';
import { TEXT_GROWTH } from '../../theme/tokens.js';
import Icon from '../Icon.js';
import Row from '../Row.js';
import Text from '../Text.js';

/** The calorie target that the basics would give, as they are edited. */
export default function DailyCalories({ form: { profile, year, isValid } }) {
  const { t, format } = useI18n();
  const amount = format.nutrient('kcal', targetsFor(profile, year).kcal);
  return (
    <Row aria-live="polite" style={styles.line}>
      <Icon name="fire" color={NUTRIENT_LOOK.kcal.color} />
      <Text type="strong" style={styles.words} maxFontSizeMultiplier={TEXT_GROWTH.bounded}>
        {isValid ? t('profile.aDay', { amount }) : t('profile.checkFigures')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flexShrink: 1 },
  line: { justifyContent: 'center' },
});
