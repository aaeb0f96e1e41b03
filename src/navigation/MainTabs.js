import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import LiveSessionBar from '../components/session/LiveSessionBar';
import { useFailureToasts } from '../hooks/ui/useFailureToasts';
import HomeScreen from '../screens/session/HomeScreen';
import { useRoles } from '../state/useRecords';
import { usePalette } from '../theme/ThemeContext';
import { TEXT_VARIANTS } from '../theme/typography';

const Tabs = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 58;
const TABS = [
  {
    name: 'Home',
    icon: 'home-outline',
    focusedIcon: 'home',
    getComponent: () => HomeScreen,
  },
  {
    name: 'Log',
    icon: 'list-outline',
    focusedIcon: 'list',
    getComponent: () => require('../screens/session/LogScreen').default,
  },
  {
    name: 'Calendar',
    icon: 'calendar-outline',
    focusedIcon: 'calendar',
    getComponent: () => require('../screens/progress/CalendarScreen').default,
  },
  {
    name: 'Stats',
    icon: 'bar-chart-outline',
    focusedIcon: 'bar-chart',
    getComponent: () => require('../screens/progress/StatsScreen').default,
  },
];

function renderTabBar(props) {
  return (
    <>
      <LiveSessionBar onResume={() => props.navigation.navigate('LiveSession')} />
      <BottomTabBar {...props} />
    </>
  );
}

/** The athlete's four tabs. A coach who is not an athlete has only the dashboard. */
function MainTabs() {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  useFailureToasts();
  if (!useRoles().isAthlete) return <HomeScreen />;

  const screenOptions = {
    headerShown: false,
    tabBarActiveTintColor: palette.brand,
    tabBarInactiveTintColor: palette.subtle,
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: TEXT_VARIANTS.caption,
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
  };

  return (
    <Tabs.Navigator tabBar={renderTabBar} screenOptions={screenOptions}>
      {TABS.map(({ name, icon, focusedIcon, getComponent }) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{
            tabBarIcon: ({ focused, color }) => (
              <Icon name={focused ? focusedIcon : icon} size={24} color={color} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

export default MainTabs;
