import { useEffect } from 'react';
import { useI18n } from '../contexts/AppContext.js';
import Callout from './Callout.js';
import { haptics } from './haptics.js';
import { useAnnouncement } from './useAnnouncement.js';

export default function ErrorCallout({ code, children }) {
  const { t } = useI18n();
  const title = t(`error.${code}.title`);
  useAnnouncement(title);
  useEffect(() => {
    haptics.error();
  }, [code]);
  return (
    <Callout tone="caution" icon="alert-circle" title={title} body={t(`error.${code}.body`)}>
      {children}
    </Callout>
  );
}
