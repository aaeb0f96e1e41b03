import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/metrics';
import Caption from '../Caption';
import Overline from '../Overline';
import FieldError from './FieldError';

/** A label above a control, with its error or `hint` below. */
function Field({ label, hint, error, style, children }) {
  return (
    <View style={[styles.field, style]}>
      {label && <Overline>{label}</Overline>}
      {children}
      <FieldError message={error} />
      {hint && !error ? <Caption>{hint}</Caption> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, marginTop: SPACING.xs },
});

export default Field;
