import { shareOfTarget } from '@bilberry/domain/targets.js';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useI18n } from '../../contexts/AppContext.js';
import { NUTRIENT_LOOK } from '../../theme/colors.js';
import { SIZE, SPACE } from '../../theme/tokens.js';
import Appear from '../Appear.js';
import Card from '../Card.js';
import Column from '../Column.js';
import LabelledBar from '../LabelledBar.js';
import Row from '../Row.js';
import Text from '../Text.js';
import CalorieRing from './CalorieRing.js';

export default function DayTotals({ eaten, targets }) {
  const { t, format } = useI18n();
  const { fontScale } = useWindowDimensions();

  function figureOf(key) {
    if (targets[key] === null) return format.nutrient(key, eaten[key]);
    return t('dashboard.ofTarget', {
      eaten: format.number(Math.round(eaten[key])),
      target: format.nutrient(key, targets[key]),
    });
  }

  return (
    <Appear order={1}>
      <Card style={styles.card}>
        <Row wrap gap="lg" style={styles.centred}>
          <Column gap="sm" style={styles.ring}>
            <CalorieRing kcal={eaten.kcal} target={targets.kcal} />
            <Text type="note" tone="secondary" align="center">
              {figureOf('kcal')}
            </Text>
          </Column>
          <Column gap="md" style={[styles.bars, { flexBasis: SIZE.ring * fontScale }]}>
            {['proteinG', 'carbsG', 'fatG'].map((key) => (
              <LabelledBar
                key={key}
                label={t(`nutrient.${key}`)}
                figure={figureOf(key)}
                share={shareOfTarget(eaten, targets, key)}
                color={NUTRIENT_LOOK[key].color}
              />
            ))}
          </Column>
        </Row>
      </Card>
    </Appear>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.lg },
  centred: { justifyContent: 'center' },
  ring: { alignItems: 'center' },
  bars: { flexGrow: 1, flexShrink: 1 },
});
