import TileField from '../form/TileField';
import Sheet from '../Sheet';

/** A single choice among `options`, as TileField takes them. Choosing closes the sheet. */
function OptionSheet({ title, options, value, onChange, onClose }) {
  function chooseOption(chosenValue) {
    onClose();
    onChange(chosenValue);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <TileField
        label={title}
        isLabelHidden
        options={options}
        value={value}
        onChange={chooseOption}
      />
    </Sheet>
  );
}

export default OptionSheet;
