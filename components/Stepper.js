import Column from './Column.js';
import IconButton from './IconButton.js';
import Row from './Row.js';

/** Arrows either side of a day or a month. `onStep` gets -1 or 1. */
export default function Stepper({ backLabel, forwardLabel, onStep, children }) {
  return (
    <Row>
      <IconButton icon="chevron-left" label={backLabel} onPress={() => onStep(-1)} />
      <Column grow>{children}</Column>
      <IconButton icon="chevron-right" label={forwardLabel} onPress={() => onStep(1)} />
    </Row>
  );
}
