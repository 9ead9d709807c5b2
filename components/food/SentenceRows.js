import CardRow from '../CardRow.js';
import Column from '../Column.js';
import Icon from '../Icon.js';
import Text from '../Text.js';

export default function SentenceRows({ icon, tone = 'accent', sentences }) {
  return sentences.map((sentence, index) => (
    <CardRow key={index}>
      <Icon name={icon} tone={tone} />
      <Column grow>
        <Text>{sentence}</Text>
      </Column>
    </CardRow>
  ));
}
