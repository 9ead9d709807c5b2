import { useState } from 'react';
import { Keyboard } from 'react-native';
import ChoiceSheet from './ChoiceSheet.js';
import ListRow from './ListRow.js';

/** A row that shows the current choice, and opens a sheet of the others. */
export default function ChoiceRow({ icon, label, ...choice }) {
  const [isOpen, setOpen] = useState(false);

  function open() {
    Keyboard.dismiss();
    setOpen(true);
  }

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={choice.describe(choice.value).label}
        onPress={open}
      />
      {isOpen && (
        <ChoiceSheet icon={icon} title={label} onClose={() => setOpen(false)} {...choice} />
      )}
    </>
  );
}
