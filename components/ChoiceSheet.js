import OptionCard from './OptionCard.js';
import Sheet from './Sheet.js';

/** A sheet that closes once one of its `options` is chosen. `describe` gives an OptionCard's props. */
export default function ChoiceSheet({ options, describe, value, onChoose, ...sheet }) {
  function choose(option) {
    sheet.onClose();
    onChoose(option);
  }

  return (
    <Sheet {...sheet}>
      {options.map((option) => (
        <OptionCard
          key={option}
          {...describe(option)}
          isChosen={option === value}
          onPress={() => choose(option)}
        />
      ))}
    </Sheet>
  );
}
