import { useTheme } from '../contexts/AppContext.js';
import { TINT, tint } from '../theme/colors.js';
import Card from './Card.js';
import Column from './Column.js';
import Icon from './Icon.js';
import Row from './Row.js';
import Text from './Text.js';

/** A tinted card for something that the user should not miss. */
export default function Callout({ tone, icon, title, body, footnote, children }) {
  const { fills } = useTheme();
  const look = {
    backgroundColor: tint(fills[tone], TINT.wash),
    borderColor: tint(fills[tone], TINT.outline),
  };
  return (
    <Card style={look}>
      <Row gap="md" align="flex-start" accessible role="alert">
        <Icon name={icon} tone={tone} />
        <Column grow>
          <Text type="strong" tone={tone}>
            {title}
          </Text>
          {Boolean(body) && (
            <Text type="note" tone={tone}>
              {body}
            </Text>
          )}
          {Boolean(footnote) && (
            <Text type="note" tone="secondary">
              {footnote}
            </Text>
          )}
        </Column>
      </Row>
      {children}
    </Card>
  );
}
