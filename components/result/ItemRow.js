import { StyleSheet } from 'react-native';
import { useI18n } from '../../contexts/AppContext.js';
import { SIZE } from '../../theme/tokens.js';
import Badge from '../Badge.js';
import CardRow from '../CardRow.js';
import Column from '../Column.js';
import Icon from '../Icon.js';
import Row from '../Row.js';
import Text from '../Text.js';

/** One item as it was read. Without `onPress` it is only shown. */
export default function ItemRow({ item, onPress }) {
  const { t, format } = useI18n();
  const reading = format.details([
    format.amount(item.quantity, item.unit, item.grams),
    item.state && t(`state.${item.state}`),
  ]);
  const struck = item.removed && { tone: 'secondary', style: styles.struck };
  return (
    <CardRow onPress={onPress}>
      <Column grow>
        <Text type="strong" {...struck}>
          {format.capitalized(item.name)}
        </Text>
        <Row wrap lineGap="none">
          <Text type="note" tone="secondary">
            {item.removed ? t('result.removed') : reading}
          </Text>
          {item.assumed && !item.removed && <Badge label={t('result.assumed')} />}
          {item.fromLabel && !item.removed && <Badge tone="good" label={t('result.fromLabel')} />}
        </Row>
      </Column>
      <Text type="strong" aria-label={format.nutrient('kcal', item.nutrients.kcal)} {...struck}>
        {format.nutrientNumber('kcal', item.nutrients.kcal)}
      </Text>
      {onPress && (
        <Icon
          name={item.removed ? 'undo' : 'pencil-outline'}
          tone="secondary"
          size={SIZE.smallIcon}
        />
      )}
    </CardRow>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
