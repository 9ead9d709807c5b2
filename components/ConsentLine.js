import { useAppState, useI18n, useServices } from '../contexts/AppContext.js';
import Text from './Text.js';

/** Says what is sent and to whom, until the user has had a first analysis or plan. */
export default function ConsentLine({ counter, message }) {
  const { t } = useI18n();
  const { providerName } = useServices();
  const isFirstUse = useAppState((state) => state.usage[counter] === 0);
  if (!isFirstUse) return null;
  return (
    <Text type="note" tone="secondary" align="center">
      {t(message, { provider: providerName })}
    </Text>
  );
}
