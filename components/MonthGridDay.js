import { StyleSheet } from 'react-native';
import { useAppState, useI18n, useTheme } from '../contexts/AppContext.js';
import { TINT, tint } from '../theme/colors.js';
import { RADIUS, SIZE, SPACE, TEXT_GROWTH } from '../theme/tokens.js';
import Icon from './Icon.js';
import Text from './Text.js';
import Touchable from './Touchable.js';

/** One cell of MonthGrid, with the props that react-native-calendars gives a day. */
export default function MonthGridDay({ date, state, marking, onPress }) {
  const { format } = useI18n();
  const { colors, fills } = useTheme();
  const isToday = useAppState(({ today }) => today === date.dateString);
  const look = {
    borderColor: isToday ? colors.text : 'transparent',
    backgroundColor: marking ? tint(fills[marking.tone], TINT.track) : 'transparent',
  };
  return (
    <Touchable
      label={format.list([format.longDay(date.dateString), marking?.label].filter(Boolean))}
      disabled={state === 'disabled'}
      onPress={() => onPress(date)}
      style={[styles.day, look]}
    >
      <Text type="label" align="center" maxFontSizeMultiplier={TEXT_GROWTH.bounded}>
        {format.number(date.day)}
      </Text>
      {marking && <Icon name={marking.icon} tone={marking.tone} size={SIZE.smallIcon} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  day: {
    alignSelf: 'stretch',
    alignItems: 'center',
    minWidth: 0,
    minHeight: SIZE.touch + SPACE.xs,
    marginHorizontal: SIZE.thickBorder,
    borderRadius: RADIUS.chip,
    borderWidth: SIZE.thickBorder,
  },
});
