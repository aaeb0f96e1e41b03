import { View } from 'react-native';
import { PLACING_LABELS } from '../../../functions/domain/labels';
import { layout } from '../../theme/layout';
import ChoiceField from '../form/ChoiceField';
import TextField from '../form/TextField';

const BOUT_INPUT_PROPS = {
  placeholder: 'Optional',
  inputMode: 'numeric',
  returnKeyType: 'done',
  style: layout.fill,
};

function ResultFields({ form, isOptional }) {
  return (
    <>
      <ChoiceField
        label="Placing"
        labels={PLACING_LABELS}
        isOptional={isOptional}
        {...form.bindField('placing')}
      />
      <View style={layout.wrappingRow}>
        <TextField label="Bouts won" {...BOUT_INPUT_PROPS} {...form.bindField('wins')} />
        <TextField label="Bouts lost" {...BOUT_INPUT_PROPS} {...form.bindField('losses')} />
      </View>
    </>
  );
}

export default ResultFields;
