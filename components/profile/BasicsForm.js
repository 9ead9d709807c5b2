import { BODY_FIELDS, FIELD_RANGES } from '@bilberry/domain/bodyFields.js';
import { ACTIVITIES, goalsFor, SEXES } from '@bilberry/domain/profile.js';
import { useI18n } from '../../contexts/AppContext.js';
import { SIZE } from '../../theme/tokens.js';
import ChoiceRow from '../ChoiceRow.js';
import Column from '../Column.js';
import NumberField from '../NumberField.js';
import Row from '../Row.js';
import Segments from '../Segments.js';
import Text from '../Text.js';

function Question({ name, options, form }) {
  const { t } = useI18n();
  return (
    <Column gap="xs">
      <Text type="label">{t(`profile.${name}`)}</Text>
      <Segments
        label={t(`profile.${name}`)}
        options={options}
        labelOf={(option) => t(`${name}.${option}`)}
        value={form.profile[name]}
        onChange={(option) => form.choose({ [name]: option })}
      />
    </Column>
  );
}

/** `form` comes from useBasicsForm. */
export default function BasicsForm({ form }) {
  const { t } = useI18n();
  const goals = goalsFor(form.profile, form.year);
  const describeActivity = (activity) => ({
    label: t(`activity.${activity}.name`),
    hint: t(`activity.${activity}.hint`),
  });

  return (
    <>
      <Question name="goal" options={goals} form={form} />
      {!goals.includes('lose') && (
        <Text type="note" tone="secondary">
          {t('profile.noLosing')}
        </Text>
      )}
      <Question name="sex" options={SEXES} form={form} />
      <Row wrap align="stretch">
        {form.fields.map((field) => (
          <NumberField
            key={field}
            label={t(`profile.field.${field}`)}
            unit={field !== 'age' && t(`unit.${field}`)}
            range={FIELD_RANGES[field]}
            width={form.units === 'metric' ? SIZE.field : SIZE.wideField}
            value={form.typed[field]}
            onChangeText={(text) => form.type(field, text)}
          />
        ))}
      </Row>
      <ChoiceRow
        icon="walk"
        label={t('profile.activity')}
        options={ACTIVITIES}
        describe={describeActivity}
        value={form.profile.activity}
        onChoose={(activity) => form.choose({ activity })}
      />
      <Segments
        label={t('profile.units')}
        options={Object.keys(BODY_FIELDS)}
        labelOf={(units) => t(`profile.${units}`)}
        value={form.units}
        onChange={form.changeUnits}
      />
    </>
  );
}
