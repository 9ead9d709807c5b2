import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/AppContext.js';
import { SIZE, SPACE } from '../theme/tokens.js';
import Card from './Card.js';
import Column from './Column.js';
import Icon from './Icon.js';
import Text from './Text.js';

export default function OptionCard({ label, hint, leading, isChosen, onPress }) {
  const { colors } = useTheme();
  return (
    <Card
      role="radio"
      checked={isChosen}
      onPress={onPress}
      style={[styles.option, isChosen && { borderColor: colors.accent }]}
    >
      {leading}
      <Column grow>
        <Text type="strong">{label}</Text>
        {Boolean(hint) && (
          <Text type="note" tone="secondary">
            {hint}
          </Text>
        )}
      </Column>
      <Icon
        name={isChosen ? 'check-circle' : 'circle-outline'}
        tone={isChosen ? 'accent' : 'secondary'}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.button,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
});
