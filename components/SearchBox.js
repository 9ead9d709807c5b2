import { StyleSheet } from 'react-native';
import { useI18n } from '../contexts/AppContext.js';
import { SPACE } from '../theme/tokens.js';
import Field from './Field.js';
import Icon from './Icon.js';
import IconButton from './IconButton.js';

export default function SearchBox({ label, value, onChangeText }) {
  const { t } = useI18n();
  return (
    <Field
      role="searchbox"
      style={styles.box}
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChangeText}
      maxLength={100}
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="magnify" tone="secondary" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            tone="secondary"
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  box: { marginHorizontal: SPACE.gutter, marginTop: SPACE.sm, marginBottom: SPACE.md },
});
