import { useI18n } from '../contexts/AppContext.js';
import { BLUR } from '../theme/tokens.js';
import Button from './Button.js';
import DialogCard from './DialogCard.js';
import Overlay from './Overlay.js';
import Text from './Text.js';

/** Asks before something is lost. `question` is the key of a `title`, a `body` and a `confirm`. */
export default function ConfirmDialog({ question, onConfirm, onClose, children }) {
  const { t } = useI18n();

  function confirm() {
    onClose();
    onConfirm();
  }

  return (
    <Overlay blur={BLUR.chip} justify="center" onBack={onClose} onPressOutside={onClose}>
      <DialogCard>
        <Text type="section" role="heading" align="center">
          {t(`${question}.title`)}
        </Text>
        <Text tone="secondary" align="center">
          {t(`${question}.body`)}
        </Text>
        {children}
        <Button kind="danger" label={t(`${question}.confirm`)} onPress={confirm} />
        <Button label={t('common.cancel')} onPress={onClose} />
      </DialogCard>
    </Overlay>
  );
}
