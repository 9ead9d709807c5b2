import { shareOfTarget } from '@bilberry/domain/targets.js';
import { StyleSheet } from 'react-native';
import { useAppState, useI18n } from '../../contexts/AppContext.js';
import { NUTRIENT_LOOK } from '../../theme/colors.js';
import { SIZE, SPACE } from '../../theme/tokens.js';
import Appear from '../Appear.js';
import Bar from '../Bar.js';
import Card from '../Card.js';
import Column from '../Column.js';
import IconTile from '../IconTile.js';
import Row from '../Row.js';
import Text from '../Text.js';

function NutrientCard({ nutrient, amount, share, style, children }) {
  const { t, format } = useI18n();
  return (
    <Card
      accessible
      aria-label={t(`nutrient.${nutrient}`)}
      accessibilityValue={{ text: format.nutrient(nutrient, amount) }}
      style={[styles.card, style]}
    >
      {children}
      {share !== null && <Bar share={share} color={NUTRIENT_LOOK[nutrient].color} />}
    </Card>
  );
}

function Figure({ type, nutrient, amount, unit }) {
  const { t, format } = useI18n();
  return (
    <Text type={type}>
      {format.nutrientNumber(nutrient, amount)}{' '}
      <Text type="note" tone="secondary">
        {t(`unit.${unit}`)}
      </Text>
    </Text>
  );
}

/** Calories and the three macros, each with its share of the day's target. */
export default function NutrientCards({ nutrients, isPerServing = false }) {
  const { t, format } = useI18n();
  const targets = useAppState((state) => state.targets);
  const factsOf = (key) => ({
    nutrient: key,
    amount: nutrients[key],
    share: shareOfTarget(nutrients, targets, key),
  });
  const energy = factsOf('kcal');

  return (
    <Appear>
      <NutrientCard {...energy}>
        <Row gap="md">
          <IconTile {...NUTRIENT_LOOK.kcal} />
          <Row wrap lineGap="none" style={styles.energy}>
            <Column style={styles.energyWords}>
              <Text type="strong">
                {isPerServing ? t('result.perServing') : t('nutrient.kcal')}
              </Text>
              <Text type="note" tone="secondary">
                {t('result.shareOfDay', { percent: format.percent(energy.share) })}
              </Text>
            </Column>
            <Figure type="title" unit="kcal" {...energy} />
          </Row>
        </Row>
      </NutrientCard>
      <Row wrap align="stretch">
        {['proteinG', 'carbsG', 'fatG'].map((key) => (
          <NutrientCard key={key} {...factsOf(key)} style={styles.macro}>
            <IconTile {...NUTRIENT_LOOK[key]} size={SIZE.smallTile} />
            <Column>
              <Text type="note" tone="secondary">
                {t(`nutrient.${key}`)}
              </Text>
              <Figure type="section" unit="g" {...factsOf(key)} />
            </Column>
          </NutrientCard>
        ))}
      </Row>
    </Appear>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  energy: { flex: 1 },
  energyWords: { flexGrow: 1, flexBasis: '40%' },
  macro: { flexGrow: 1, minWidth: '26%' },
});
