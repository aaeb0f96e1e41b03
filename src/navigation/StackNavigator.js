import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { usePalette } from '../theme/ThemeContext';

const Stack = createNativeStackNavigator();

// A full-width back swipe would take the drag of the RPE slider, so only the edge swipe is on.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function createNavigationTheme(palette) {
  return {
    ...DefaultTheme,
    dark: palette.isDark,
    colors: {
      primary: palette.brand,
      background: palette.page,
      card: palette.surface,
      text: palette.text,
      border: palette.line,
      notification: palette.bad,
    },
  };
}

/**
 * A themed stack that opens on the first of `screens`, with `pushedRoute` above it. `screens` maps each
 * route name to a function that returns its component, so that launch evaluates no unopened screen.
 */
function StackNavigator({ screens, pushedRoute }) {
  const palette = usePalette();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const [rootName] = Object.keys(screens);
  const initialState = pushedRoute ? { routes: [{ name: rootName }, pushedRoute] } : undefined;

  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(screens).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export default StackNavigator;
