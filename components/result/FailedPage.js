import { useI18n } from '../../contexts/AppContext.js';
import RetryButton from '../analyze/RetryButton.js';
import ErrorCallout from '../ErrorCallout.js';
import FoodPhoto from '../food/FoodPhoto.js';
import Header from '../Header.js';
import OfflineBanner from '../OfflineBanner.js';
import Screen from '../Screen.js';
import DeleteResultButton from './DeleteResultButton.js';
import TypedTextSection from './TypedTextSection.js';

/** An analysis with no result yet: why, what was sent, and the ways on. */
export default function FailedPage({ analysis: { id, mode, error, photo, inputText } }) {
  const { t } = useI18n();
  return (
    <Screen header={<Header title={t('history.failed')} />}>
      <OfflineBanner feature="analyze" />
      {error && (
        <ErrorCallout code={error}>
          <RetryButton id={id} />
        </ErrorCallout>
      )}
      {photo && (
        <FoodPhoto photo={photo} description={t(`mode.${mode}`)} label={t(`mode.${mode}`)} />
      )}
      {inputText && <TypedTextSection text={inputText} />}
      <DeleteResultButton id={id} />
    </Screen>
  );
}
