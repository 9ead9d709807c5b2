import { slotAt } from '@bilberry/domain/days.js';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useActions, useAppState, useI18n } from '../../contexts/AppContext.js';
import { FAILED_TILE, SLOT_LOOK } from '../../theme/colors.js';
import RetryButton from '../analyze/RetryButton.js';
import Card from '../Card.js';
import Column from '../Column.js';
import Icon from '../Icon.js';
import Row from '../Row.js';
import Text from '../Text.js';
import Thumbnail from '../Thumbnail.js';
import Touchable from '../Touchable.js';
import SwipeToDelete from './SwipeToDelete.js';

function tileOf({ mode, status, createdAt }) {
  if (status === 'failed') return { icon: 'alert-circle-outline', color: FAILED_TILE };
  if (mode === 'shared') return { icon: 'qrcode' };
  return { icon: 'silverware-fork-knife', color: SLOT_LOOK[slotAt(new Date(createdAt))].color };
}

export default function HistoryRow({ summary }) {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  const { deleteAnalysis } = useActions();
  const [isSwiping, setSwiping] = useState(false);
  const today = useAppState((state) => state.today);
  const { id, mode, status, error, title, inputText, photo, kcal, createdAt } = summary;
  const remove = () => deleteAnalysis(id);

  return (
    <SwipeToDelete onDelete={remove} onSwipingChange={setSwiping}>
      <Card>
        <Touchable
          accessibilityActions={[{ name: 'delete', label: t('common.delete') }]}
          onAccessibilityAction={remove}
          onPress={() => !isSwiping && navigation.navigate('Result', { id })}
        >
          <Row gap="md">
            <Thumbnail photo={photo} {...tileOf(summary)} />
            <Column grow>
              <Text type="strong" numberOfLines={2}>
                {title ?? inputText ?? t(`mode.${mode}`)}
              </Text>
              {status === 'done' && <Text type="label">{format.nutrient('kcal', kcal)}</Text>}
              {status === 'failed' && (
                <Text type="label" tone="caution">
                  {t(`error.${error}.title`)}
                </Text>
              )}
              <Text type="note" tone="secondary">
                {format.moment(createdAt, today)}
              </Text>
            </Column>
            <Icon name="chevron-right" tone="secondary" />
          </Row>
        </Touchable>
        {status === 'failed' && <RetryButton id={id} />}
      </Card>
    </SwipeToDelete>
  );
}
