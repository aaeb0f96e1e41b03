import Text from './Text';

function Caption(props) {
  return <Text variant="caption" tone="subtle" {...props} />;
}

export default Caption;
