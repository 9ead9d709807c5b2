import Button from '../components/Button.js';
import Intro from '../components/Intro.js';
import BasicsForm from '../components/profile/BasicsForm.js';
import DailyCalories from '../components/profile/DailyCalories.js';
import { useBasicsForm } from '../components/profile/useBasicsForm.js';
import Screen from '../components/Screen.js';
import { useKeyboardHeight } from '../components/useKeyboardHeight.js';
import { useActions, useI18n } from '../contexts/AppContext.js';

export default function OnboardingScreen({ navigation }) {
  const { t } = useI18n();
  const { finishOnboarding } = useActions();
  const form = useBasicsForm();
  // On a small phone, a keyboard and two buttons would leave no room for the field.
  const isTyping = useKeyboardHeight() > 0;

  async function startNow() {
    if (await form.save()) finishOnboarding();
  }

  async function addMore() {
    if (await form.save()) navigation.navigate('OnboardingTopic', { topic: 'athlete' });
  }

  const footer = (
    <>
      <DailyCalories form={form} />
      <Button label={t('onboarding.startNow')} disabled={!form.isValid} onPress={startNow} />
      {!isTyping && (
        <Button
          kind="secondary"
          label={t('onboarding.addMore')}
          disabled={!form.isValid}
          onPress={addMore}
        />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <Intro icon="account-heart" title={t('onboarding.title')} body={t('onboarding.reason')} />
      <BasicsForm form={form} />
    </Screen>
  );
}
