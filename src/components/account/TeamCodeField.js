import { View } from 'react-native';
import { layout } from '../../theme/layout';
import Caption from '../Caption';
import TextField from '../form/TextField';

function TeamCodeField({ label = 'Team code', ...props }) {
  return (
    <View style={layout.stack}>
      <TextField
        label={label}
        placeholder="6 characters, from your coach"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        {...props}
      />
      <Caption>
        While you’re in a team, its coach sees your whole history: sessions and their notes,
        injuries, competitions and check-ins. You can leave at any time.
      </Caption>
    </View>
  );
}

export default TeamCodeField;
