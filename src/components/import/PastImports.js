import { View } from 'react-native';
import { useImports } from '../../state/useImports';
import { layout } from '../../theme/layout';
import Overline from '../Overline';
import ImportCard from './ImportCard';

function PastImports() {
  const imports = useImports();
  if (imports.length === 0) return null;
  return (
    <View style={layout.stack}>
      <Overline role="heading">Your imports</Overline>
      {imports.map((pastImport) => (
        <ImportCard key={pastImport.id} pastImport={pastImport} />
      ))}
    </View>
  );
}

export default PastImports;
