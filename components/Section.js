import { StyleSheet } from 'react-native';
import { SPACE } from '../theme/tokens.js';
import Appear from './Appear.js';
import Text from './Text.js';

export default function Section({ title, order = 3, children }) {
  return (
    <Appear order={order} style={styles.section}>
      <Text type="section" role="heading">
        {title}
      </Text>
      {children}
    </Appear>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: SPACE.sm },
});
