import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useI18n } from '../contexts/AppContext.js';
import { SIZE, SPACE, TEXT_GROWTH } from '../theme/tokens.js';
import Column from './Column.js';
import IconButton from './IconButton.js';
import Row from './Row.js';
import Text from './Text.js';

/** The top of a screen above the tabs: Back, a centred title or `children`, and one action. */
export default function Header({ title, action, backIcon = 'chevron-left', children }) {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <Row style={styles.header}>
      <IconButton icon={backIcon} label={t('common.back')} onPress={() => navigation.goBack()} />
      <Column grow>
        {Boolean(title) && (
          <Text
            type="row"
            role="heading"
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={TEXT_GROWTH.bounded}
          >
            {title}
          </Text>
        )}
        {children}
      </Column>
      <View style={styles.action}>{action}</View>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.sm, paddingBottom: SPACE.xs },
  action: { minWidth: SIZE.touch },
});
