import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/AppContext.js';
import { RADIUS, SPACE } from '../theme/tokens.js';
import Card from './Card.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** One choice among a few. Labels that do not fit side by side move to the next line. */
export default function Segments({ label, options, labelOf, value, onChange }) {
  const { colors } = useTheme();
  return (
    <Card role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isChosen = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            label={labelOf(option)}
            checked={isChosen}
            onPress={() => onChange(option)}
            style={[styles.segment, isChosen && { backgroundColor: colors.accent }]}
          >
            <Text type="label" tone={isChosen ? 'page' : 'secondary'} align="center">
              {labelOf(option)}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACE.xs },
  segment: { flexGrow: 1, paddingHorizontal: SPACE.sm, borderRadius: RADIUS.chip },
});
