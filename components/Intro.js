import { SIZE } from '../theme/tokens.js';
import Column from './Column.js';
import IconTile from './IconTile.js';
import Text from './Text.js';

/** The head of a page that asks something: a tile, the question and the reason for asking. */
export default function Intro({ icon, title, body }) {
  return (
    <Column gap="sm">
      <IconTile icon={icon} size={SIZE.largeTile} />
      <Column>
        <Text type="title" role="heading">
          {title}
        </Text>
        <Text tone="secondary">{body}</Text>
      </Column>
    </Column>
  );
}
