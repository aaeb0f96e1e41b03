import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useImports } from '../../state/useImports';
import { layout } from '../../theme/layout';
import Button from '../Button';
import Overline from '../Overline';
import ImportCard from './ImportCard';

function PastImports({ emptyState }) {
  const navigation = useNavigation();
  const imports = useImports();
  if (imports.length === 0) return emptyState;
  return (
    <View style={layout.stack}>
      <Overline role="heading">Your imports</Overline>
      {imports.map((pastImport) => (
        <ImportCard key={pastImport.id} pastImport={pastImport} />
      ))}
      <Button
        variant="outline"
        label="Open your log"
        onPress={() => navigation.popTo('Main', { screen: 'Log' })}
      />
    </View>
  );
}

export default PastImports;
