import Column from './Column.js';
import IconTile from './IconTile.js';
import Row from './Row.js';
import Text from './Text.js';

export default function InfoRow({ icon, title, body }) {
  return (
    <Row gap="md" align="flex-start">
      <IconTile icon={icon} />
      <Column grow>
        <Text type="strong">{title}</Text>
        <Text type="note" tone="secondary">
          {body}
        </Text>
      </Column>
    </Row>
  );
}
