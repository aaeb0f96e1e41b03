import { View } from 'react-native';
import { layout } from '../../theme/layout';
import Caption from '../Caption';
import Overline from '../Overline';
import FieldError from './FieldError';

/** A label above a control, with its error or `hint` below. */
function Field({ label, hint, error, style, children }) {
  return (
    <View style={[layout.stack, style]}>
      <Overline>{label}</Overline>
      {children}
      <FieldError message={error} />
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </View>
  );
}

export default Field;
