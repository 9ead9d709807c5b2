import { useI18n } from '../../contexts/AppContext.js';
import Callout from '../Callout.js';

/** A share says only that something was unread, without the words. */
export default function UnreadCallout({ analysis: { unread = [], hadUnread } }) {
  const { t, format } = useI18n();
  if (unread.length === 0 && !hadUnread) return null;
  return (
    <Callout
      tone="check"
      icon="text-search"
      title={t('result.unread.title')}
      body={format.list(unread)}
      footnote={t('result.unread.body')}
    />
  );
}
