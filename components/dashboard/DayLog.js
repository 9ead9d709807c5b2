import { SLOTS } from '@bilberry/domain/meal.js';
import { useState } from 'react';
import { useI18n } from '../../contexts/AppContext.js';
import { SLOT_LOOK } from '../../theme/colors.js';
import { SIZE } from '../../theme/tokens.js';
import Card from '../Card.js';
import CardRow from '../CardRow.js';
import Column from '../Column.js';
import Icon from '../Icon.js';
import IconTile from '../IconTile.js';
import InfoRow from '../InfoRow.js';
import Section from '../Section.js';
import Text from '../Text.js';
import EntrySheet from './EntrySheet.js';

function EntryRow({ entry, onPress }) {
  const { t, format } = useI18n();
  const { title, slot, portion, nutrients } = entry;
  return (
    <CardRow onPress={onPress}>
      <IconTile {...SLOT_LOOK[slot]} size={SIZE.smallTile} />
      <Column grow>
        <Text type="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text type="note" tone="secondary">
          {format.details([t(`slot.${slot}`), portion < 100 && format.percent(portion / 100)])}
        </Text>
      </Column>
      <Text type="strong" aria-label={format.nutrient('kcal', nutrients.kcal)}>
        {format.nutrientNumber('kcal', nutrients.kcal)}
      </Text>
      <Icon name="pencil-outline" tone="secondary" size={SIZE.smallIcon} />
    </CardRow>
  );
}

export default function DayLog({ entries }) {
  const { t } = useI18n();
  const [openId, setOpenId] = useState(null);
  const openEntry = entries.find((entry) => entry.id === openId);
  const bySlot = SLOTS.flatMap((slot) => entries.filter((entry) => entry.slot === slot));

  return (
    <Section title={t('log.title')} order={2}>
      <Card holdsRows={entries.length > 0}>
        {entries.length === 0 && (
          <InfoRow
            icon="silverware-fork-knife"
            title={t('log.empty.title')}
            body={t('log.empty.body')}
          />
        )}
        {bySlot.map((entry) => (
          <EntryRow key={entry.id} entry={entry} onPress={() => setOpenId(entry.id)} />
        ))}
      </Card>
      {openEntry && <EntrySheet entry={openEntry} onClose={() => setOpenId(null)} />}
    </Section>
  );
}
