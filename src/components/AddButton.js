import IconButton from './IconButton';

function AddButton(props) {
  return <IconButton icon="add-circle" iconSize={32} tone="brand" {...props} />;
}

export default AddButton;
