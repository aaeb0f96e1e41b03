import { View } from 'react-native';
import { LIMITS } from '../../../functions/domain/constants';
import { layout } from '../../theme/layout';
import Caption from '../Caption';
import Card from '../Card';
import FieldError from '../form/FieldError';
import Stepper from '../form/Stepper';
import Overline from '../Overline';
import MinutesInput from './MinutesInput';

/** `draft` is the result of useDurationDraft. */
function DurationEditor({ draft }) {
  return (
    <Card isCompact>
      <View style={layout.spacedRow}>
        <View>
          <Overline>Duration</Overline>
          <Caption>in minutes</Caption>
        </View>
        <Stepper
          name="duration"
          value={draft.durationMin}
          {...LIMITS.durationMin}
          style={layout.tightRow}
          onChange={draft.saveDuration}
        >
          <MinutesInput
            value={draft.text}
            isInvalid={Boolean(draft.error)}
            onChange={draft.setText}
            onFocusChange={(hasFocus) => !hasFocus && draft.saveText()}
          />
        </Stepper>
      </View>
      <FieldError message={draft.error} />
    </Card>
  );
}

export default DurationEditor;
