import Icon from '../Icon';
import ListRow from '../ListRow';
import Text from '../Text';

/** A question about the file. It has a `value` once it has been answered. */
function QuestionRow({ question, onPress }) {
  const answer = question.options.find(({ value }) => value === question.value);
  const icon = answer ? (
    <Icon name="checkmark-circle" tone="good" />
  ) : (
    <Icon name="help-circle" tone="caution" />
  );
  return (
    <ListRow
      leading={icon}
      title={question.text}
      trailing={<Icon name="chevron-down" size={18} tone="subtle" />}
      onPress={onPress}
    >
      <Text variant={answer ? 'caption' : 'captionStrong'} tone={answer ? 'subtle' : 'brand'}>
        {answer?.label ?? 'Choose'}
      </Text>
    </ListRow>
  );
}

export default QuestionRow;
