import { useEffect, useState } from 'react';
import Button from '../components/Button.js';
import Callout from '../components/Callout.js';
import Card from '../components/Card.js';
import { haptics } from '../components/haptics.js';
import Header from '../components/Header.js';
import InfoRow from '../components/InfoRow.js';
import Intro from '../components/Intro.js';
import Screen from '../components/Screen.js';
import Text from '../components/Text.js';
import { useOnce } from '../components/useOnce.js';
import { useActions, useAppState, useI18n } from '../contexts/AppContext.js';

const BENEFIT_ICONS = { analyses: 'infinity', plans: 'chef-hat', insights: 'molecule' };

export default function PaywallScreen({ navigation }) {
  const { t, format } = useI18n();
  const { purchase, restorePurchase, refreshSubscription, resumeAfterPurchase } = useActions();
  const offer = useAppState((state) => state.offer);
  const [outcome, setOutcome] = useState(null);

  useEffect(() => {
    refreshSubscription();
  }, [refreshSubscription]);

  const attempt = useOnce(async (action) => {
    setOutcome('waiting');
    const result = await action();
    if (result !== 'purchased') {
      setOutcome(result);
      return false;
    }
    haptics.success();
    if (navigation.isFocused()) {
      navigation.goBack();
      resumeAfterPurchase();
    }
    return true;
  });

  const isWaiting = outcome === 'waiting';
  const hasTrial = offer?.trialDays > 0;
  const takesNoMoney = offer?.price === null;
  const footer = (
    <>
      {outcome && !isWaiting && (
        <Text type="label" tone="caution" align="center" role="alert">
          {t(`paywall.outcome.${outcome}`)}
        </Text>
      )}
      {offer?.price && (
        <Text type="note" tone="secondary" align="center">
          {t(hasTrial ? 'paywall.priceAfterTrial' : 'paywall.price', { price: offer.price })}
        </Text>
      )}
      <Button
        label={
          hasTrial ? format.count('paywall.startTrial', offer.trialDays) : t('paywall.subscribe')
        }
        isBusy={isWaiting}
        disabled={takesNoMoney && !hasTrial}
        onPress={() => attempt(purchase)}
      />
    </>
  );

  return (
    <Screen header={<Header backIcon="close" />} footer={footer}>
      <Intro icon="creation" title={t('paywall.title')} body={t('paywall.body')} />
      {takesNoMoney && (
        <Callout
          tone="check"
          icon="information"
          title={t('paywall.outcome.unavailable')}
          body={hasTrial && t('paywall.trialIsFree')}
        />
      )}
      <Card>
        {Object.entries(BENEFIT_ICONS).map(([benefit, icon]) => (
          <InfoRow
            key={benefit}
            icon={icon}
            title={t(`paywall.${benefit}.title`)}
            body={t(`paywall.${benefit}.body`)}
          />
        ))}
      </Card>
      <Text type="note" tone="secondary" align="center">
        {t('paywall.alwaysFree')}
      </Text>
      <Button
        kind="secondary"
        label={t('paywall.restore')}
        disabled={isWaiting}
        onPress={() => attempt(restorePurchase)}
      />
    </Screen>
  );
}
