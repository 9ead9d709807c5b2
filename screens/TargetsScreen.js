import { unitOf } from '@bilberry/domain/nutrients.js';
import { isProteinRestricted } from '@bilberry/domain/targets.js';
import Button from '../components/Button.js';
import Callout from '../components/Callout.js';
import Header from '../components/Header.js';
import NumberField from '../components/NumberField.js';
import SaveFormButton from '../components/profile/SaveFormButton.js';
import { useTargetsForm } from '../components/profile/useTargetsForm.js';
import Row from '../components/Row.js';
import Screen from '../components/Screen.js';
import Text from '../components/Text.js';
import { useAppState, useI18n } from '../contexts/AppContext.js';
import { SIZE } from '../theme/tokens.js';

export default function TargetsScreen() {
  const { t } = useI18n();
  const profile = useAppState((state) => state.profile);
  const form = useTargetsForm();

  return (
    <Screen header={<Header title={t('targets.title')} />} footer={<SaveFormButton form={form} />}>
      <Text tone="secondary">
        {profile.manualTargets ? t('targets.manual') : t('targets.calculated')}
      </Text>
      {isProteinRestricted(profile) && (
        <Callout
          tone="check"
          icon="stethoscope"
          title={t('targets.clinician.title')}
          body={t('targets.clinician.body')}
        />
      )}
      <Row wrap align="stretch">
        {form.fields.map(({ key, value, range }) => (
          <NumberField
            key={key}
            label={t(`nutrient.${key}`)}
            unit={t(`unit.${unitOf(key)}`)}
            range={range}
            width={SIZE.wideField}
            value={value}
            onChangeText={(text) => form.type(key, text)}
          />
        ))}
      </Row>
      {profile.manualTargets && (
        <Button
          kind="secondary"
          icon="calculator"
          label={t('targets.reset')}
          onPress={form.reset}
        />
      )}
    </Screen>
  );
}
