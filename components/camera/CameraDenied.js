import { useI18n, useServices } from '../../contexts/AppContext.js';
import Button from '../Button.js';
import Callout from '../Callout.js';

export default function CameraDenied({ message }) {
  const { t } = useI18n();
  const { device } = useServices();
  return (
    <Callout tone="check" icon="camera-off" title={t('camera.denied.title')} body={t(message)}>
      <Button
        kind="inCard"
        icon="cog-outline"
        label={t('camera.openSettings')}
        onPress={() => device.openSettings()}
      />
    </Callout>
  );
}
