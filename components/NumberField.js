import { isWithin } from '@bilberry/domain/parseNumber.js';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useI18n } from '../contexts/AppContext.js';
import { FONT, SIZE, TYPE } from '../theme/tokens.js';
import Field from './Field.js';
import Text from './Text.js';

/** `value` is the text as typed. In a wrapping Row, fields share the line while they fit on it. */
export default function NumberField({
  label,
  unit,
  range,
  value,
  width = SIZE.field,
  onChangeText,
  children,
}) {
  const { t, format } = useI18n();
  const { fontScale } = useWindowDimensions();
  const isValid = !range || isWithin(format.parse(value), range);
  return (
    <Field
      caption={label}
      value={value}
      onChangeText={onChangeText}
      error={
        !isValid &&
        t('common.range', { min: format.number(range.min), max: format.number(range.max) })
      }
      trailing={
        unit && (
          <Text type="note" tone="secondary">
            {unit}
          </Text>
        )
      }
      inputMode="decimal"
      returnKeyType="done"
      inputAccessoryViewButtonLabel={t('common.done')}
      maxLength={12}
      selectTextOnFocus
      style={[styles.field, { flexBasis: width * fontScale }]}
      inputStyle={styles.number}
    >
      {children}
    </Field>
  );
}

const styles = StyleSheet.create({
  field: { flexGrow: 1, flexShrink: 1 },
  number: { fontFamily: FONT.bold, fontSize: TYPE.value.fontSize },
});
