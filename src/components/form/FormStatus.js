import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/ui/useAnnouncement';
import { layout } from '../../theme/layout';
import FieldError from './FieldError';

// Fields that are absent here are named by their key.
const FIELD_NAMES = {
  judoType: 'type',
  gymFocus: 'focus',
  cardioMode: 'type',
  distanceKm: 'distance',
  durationMin: 'duration',
  rpe: 'how hard it was',
  bodyPart: 'body part',
  onsetDate: 'onset date',
  expectedReturn: 'expected return',
  healedDate: 'healed date',
  weightClass: 'weight class',
  wins: 'bouts won',
  losses: 'bouts lost',
  displayName: 'name',
  code: 'team code',
};

/**
 * Says beside a pinned submit button why the form was not accepted, because the invalid field may
 * be scrolled out of view. Shows `children` while there is no error.
 */
function FormStatus({ form, children }) {
  const fieldNames = Object.keys(form.errors).map((field) => FIELD_NAMES[field] ?? field);
  const message =
    form.submitError ?? (fieldNames.length > 0 ? `Check above: ${fieldNames.join(', ')}` : null);
  useAnnouncement(message);

  if (!message) return children;
  return (
    <View style={layout.centeredStack}>
      <FieldError message={message} />
    </View>
  );
}

export default FormStatus;
