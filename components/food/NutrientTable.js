import { amountOf, VITAMINS_AND_MINERALS } from '@bilberry/domain/nutrients.js';
import { shareOfTarget } from '@bilberry/domain/targets.js';
import { useAppState, useI18n, useTheme } from '../../contexts/AppContext.js';
import { NUTRIENT_LOOK } from '../../theme/colors.js';
import { SIZE } from '../../theme/tokens.js';
import Card from '../Card.js';
import CardRow from '../CardRow.js';
import Column from '../Column.js';
import LabelledBar from '../LabelledBar.js';
import Section from '../Section.js';
import { useHasPremium } from '../useHasPremium.js';
import LockedRow from './LockedRow.js';

const FREE_ROWS = 5;
const OTHER_NUTRIENTS = [
  'fiberG',
  'sugarG',
  'sodiumMg',
  'saturatedFatG',
  'cholesterolMg',
  'alcoholG',
];

function NutrientRows({ keys, nutrients, targets }) {
  const { t, format } = useI18n();
  const { colors } = useTheme();
  return keys.map((key) => {
    const amount = format.nutrient(key, amountOf(nutrients, key));
    const share = shareOfTarget(nutrients, targets, key);
    const figure = share === null ? amount : format.details([amount, format.percent(share)]);
    return (
      <CardRow key={key}>
        <Column grow>
          <LabelledBar
            label={t(`nutrient.${key}`)}
            figure={figure}
            share={share}
            color={NUTRIENT_LOOK[key]?.color ?? colors.accent}
            height={SIZE.thinBar}
          />
        </Column>
      </CardRow>
    );
  });
}

/** Every nutrient past the macros, with its share of the daily target. The richest come first. */
export default function NutrientTable({ nutrients, onUnlock }) {
  const { t, format } = useI18n();
  const targets = useAppState((state) => state.targets);
  const hasPremium = useHasPremium();

  const shareOf = (key) => shareOfTarget(nutrients, targets, key);
  const richestFirst = [...VITAMINS_AND_MINERALS].sort((a, b) => shareOf(b) - shareOf(a));
  const shown = hasPremium ? richestFirst : richestFirst.slice(0, FREE_ROWS);
  return (
    <>
      <Section title={t('result.vitamins')}>
        <Card holdsRows>
          <NutrientRows keys={shown} nutrients={nutrients} targets={targets} />
          {!hasPremium && (
            <LockedRow
              label={format.count('result.moreVitamins', richestFirst.length - FREE_ROWS)}
              onUnlock={onUnlock}
            />
          )}
        </Card>
      </Section>
      <Section title={t('result.otherNutrients')}>
        <Card holdsRows>
          <NutrientRows keys={OTHER_NUTRIENTS} nutrients={nutrients} targets={targets} />
        </Card>
      </Section>
    </>
  );
}
