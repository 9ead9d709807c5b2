import { useActions, useAppState, useI18n } from '../../contexts/AppContext.js';
import Chip from '../Chip.js';
import { KNOWN_IDS, restrictionName } from '../food/restrictionName.js';
import Row from '../Row.js';
import { topics } from './topics.js';

/** The user's own entries, then ours. A tap saves at once. */
export default function TopicChips({ topic }) {
  const { t } = useI18n();
  const { addToProfile, removeFromProfile } = useActions();
  const chosen = useAppState((state) => state.profile[topic]);
  const { kind } = topics[topic];
  const ownWords = chosen.filter((entry) => !KNOWN_IDS[kind].includes(entry));

  return (
    <Row wrap>
      {[...ownWords, ...KNOWN_IDS[kind]].map((entry) => {
        const isChosen = chosen.includes(entry);
        const toggle = () =>
          isChosen ? removeFromProfile(topic, entry) : addToProfile(topic, [entry]);
        return (
          <Chip
            key={entry}
            icon={isChosen ? 'check' : 'plus'}
            label={restrictionName(t, kind, entry)}
            checked={isChosen}
            onPress={toggle}
          />
        );
      })}
    </Row>
  );
}
