import { atPortion } from '@bilberry/domain/portions.js';
import { useI18n } from '../../contexts/AppContext.js';
import { SLOT_LOOK } from '../../theme/colors.js';
import Column from '../Column.js';
import Row from '../Row.js';
import Text from '../Text.js';
import Thumbnail from '../Thumbnail.js';

export default function MealSummary({ meal, children }) {
  const { t, format } = useI18n();
  const { slot, title, photo, nutrients, portion = 100, prepMin, cookMin } = meal;
  const kcal = format.nutrient('kcal', atPortion(nutrients, portion).kcal);
  return (
    <Row gap="md">
      <Thumbnail photo={photo} {...SLOT_LOOK[slot]} />
      <Column grow>
        <Text type="badge" tone="secondary">
          {t(`slot.${slot}`)}
        </Text>
        <Text type="strong">{title}</Text>
        <Text type="note" tone="secondary">
          {format.details([kcal, format.count('amount.minutes', prepMin + cookMin)])}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
