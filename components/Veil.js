import { ActivityIndicator } from 'react-native-paper';
import { useAppState, useI18n } from '../contexts/AppContext.js';
import { BLUR } from '../theme/tokens.js';
import Button from './Button.js';
import DialogCard from './DialogCard.js';
import Overlay from './Overlay.js';
import Text from './Text.js';
import { useAnnouncement } from './useAnnouncement.js';

/** Covers the app while the store runs a job. */
export default function Veil() {
  const { t } = useI18n();
  const job = useAppState((state) => state.job);
  const message = job && t(`waiting.${job.kind}`);
  useAnnouncement(message);
  if (!job) return null;

  return (
    <Overlay blur={BLUR.veil} justify="center" onBack={job.cancel}>
      <DialogCard>
        <ActivityIndicator size="large" aria-label={message} />
        <Text type="row" align="center">
          {message}
        </Text>
        {job.cancel && <Button kind="secondary" label={t('common.cancel')} onPress={job.cancel} />}
      </DialogCard>
    </Overlay>
  );
}
