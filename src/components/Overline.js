import Text from './Text';

function Overline(props) {
  return <Text variant="overline" tone="brand" {...props} />;
}

export default Overline;
