import { useFonts } from 'expo-font';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { FONT_ASSETS } from '../theme/typography';

/** Loads the bundled fonts, and provides the gesture root and the safe-area insets. */
function AppShell({ children }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        {areFontsLoaded || fontError ? children : null}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export default AppShell;
