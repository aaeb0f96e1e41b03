import Button from '../Button';

/** Sets the optional field named `label` to null. */
function ClearButton({ label, onChange }) {
  return (
    <Button
      variant="link"
      label="Clear"
      accessibleLabel={`Clear ${label.toLowerCase()}`}
      onPress={() => onChange(null)}
    />
  );
}

export default ClearButton;
