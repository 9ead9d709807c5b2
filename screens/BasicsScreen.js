import Header from '../components/Header.js';
import BasicsForm from '../components/profile/BasicsForm.js';
import DailyCalories from '../components/profile/DailyCalories.js';
import SaveFormButton from '../components/profile/SaveFormButton.js';
import { useBasicsForm } from '../components/profile/useBasicsForm.js';
import Screen from '../components/Screen.js';
import Text from '../components/Text.js';
import { useI18n } from '../contexts/AppContext.js';

export default function BasicsScreen() {
  const { t } = useI18n();
  const form = useBasicsForm();

  const footer = (
    <>
      <DailyCalories form={form} />
      <SaveFormButton form={form} />
    </>
  );

  return (
    <Screen header={<Header title={t('settings.basics')} />} footer={footer}>
      <BasicsForm form={form} />
      {form.profile.manualTargets && (
        <Text type="note" tone="secondary">
          {t('targets.manual')}
        </Text>
      )}
    </Screen>
  );
}
