import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from '../contexts/AppContext.js';
import { SPACE } from '../theme/tokens.js';
import Card from './Card.js';
import Column from './Column.js';
import Input from './Input.js';
import Row from './Row.js';
import Text from './Text.js';

/** An input in a card, with `caption` above it, `error` below it and `children` beside it. */
export default function Field({
  caption,
  error,
  leading,
  trailing,
  children,
  style,
  inputStyle,
  ...input
}) {
  const { colors } = useTheme();
  const [hasFocus, setFocus] = useState(false);

  return (
    <Card
      style={[
        styles.field,
        hasFocus && { borderColor: colors.accent },
        error && { borderColor: colors.caution },
        style,
      ]}
    >
      <Column grow>
        {caption && (
          <Text type="note" tone="secondary" style={styles.caption}>
            {caption}
          </Text>
        )}
        <Row>
          {leading}
          <Input
            label={caption}
            onFocus={() => setFocus(true)}
            onBlur={() => setFocus(false)}
            style={inputStyle}
            {...input}
          />
          {trailing}
        </Row>
        {error && (
          <Text type="badge" tone="caution" role="alert" style={styles.error}>
            {error}
          </Text>
        )}
      </Column>
      {children && <Row>{children}</Row>}
    </Card>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', paddingVertical: SPACE.xs },
  caption: { marginTop: SPACE.xs, marginBottom: -SPACE.xs },
  error: { marginBottom: SPACE.xs },
});
