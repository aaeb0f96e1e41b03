import { View } from 'react-native';
import { layout } from '../../theme/layout';
import Caption from '../Caption';
import ListRow from '../ListRow';
import Overline from '../Overline';

function ImportGuide() {
  return (
    <View style={layout.stack}>
      <Overline role="heading">What it takes</Overline>
      <ListRow
        icon="grid-outline"
        title="Your own spreadsheet"
        subtitle="Saved as CSV UTF-8, with a date and a duration for each session. RPE, activity and notes come along too."
      />
      <ListRow
        icon="watch-outline"
        title="Another app’s export"
        subtitle="The CSV file from Strong, Hevy, Garmin Connect, Strava, PMSys or Matside."
      />
      <Caption>
        The file is read on this phone, offline too. You check the result before anything is added,
        and you can undo it. Up to 10 MB and 10,000 sessions a file.
      </Caption>
    </View>
  );
}

export default ImportGuide;
