import IconButton from './IconButton';

function DeleteButton({ onPress }) {
  return <IconButton icon="trash-outline" tone="subtle" label="Delete" onPress={onPress} />;
}

export default DeleteButton;
