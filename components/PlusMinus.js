import IconButton from './IconButton.js';

/** `onStep` gets -1 or 1. */
export default function PlusMinus({
  lessLabel,
  moreLabel,
  canLessen = true,
  canAdd = true,
  onStep,
}) {
  return (
    <>
      <IconButton
        icon="minus"
        fill="row"
        label={lessLabel}
        disabled={!canLessen}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="plus"
        fill="row"
        label={moreLabel}
        disabled={!canAdd}
        onPress={() => onStep(1)}
      />
    </>
  );
}
