import { useEffect } from 'react';
import { useI18n } from '../contexts/AppContext.js';
import Callout from './Callout.js';
import { haptics } from './haptics.js';

export default function ErrorCallout({ code, children }) {
  const { t } = useI18n();
  useEffect(() => {
    haptics.error();
  }, [code]);
  return (
    <Callout
      tone="caution"
      icon="alert-circle"
      title={t(`error.${code}.title`)}
      body={t(`error.${code}.body`)}
    >
      {children}
    </Callout>
  );
}
