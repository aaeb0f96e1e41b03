import { useNavigation } from '@react-navigation/native';
import IconButton from '../IconButton';
import TabHeader from '../screen/TabHeader';
import RoleToggle from './RoleToggle';

/** The header of both homes. `children` are extra icon buttons. */
function HomeBar({ children, ...headerProps }) {
  const navigation = useNavigation();
  return (
    <>
      <RoleToggle />
      <TabHeader {...headerProps}>
        {children}
        <IconButton
          icon="settings-outline"
          tone="subtle"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </TabHeader>
    </>
  );
}

export default HomeBar;
