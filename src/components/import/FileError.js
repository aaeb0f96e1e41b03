import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { layout } from '../../theme/layout';
import Card from '../Card';
import Icon from '../Icon';
import Text from '../Text';

/** Why a whole file was refused. */
function FileError({ fileName, message }) {
  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);
  return (
    <Card title={fileName} isInvalid>
      <View style={layout.row}>
        <Icon name="alert-circle" tone="bad" />
        <Text role="alert">{message}</Text>
      </View>
    </Card>
  );
}

export default FileError;
