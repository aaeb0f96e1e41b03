import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { PALETTES } from './palettes';
import { ThemeContext } from './ThemeContext';

function ThemeProvider({ theme, setColorScheme, children }) {
  const palette = PALETTES[theme];

  useEffect(() => {
    setBackgroundColorAsync(palette.page);
    // The color scheme drives Android's navigation bar, the keyboard and the native pickers.
    setColorScheme(palette.isDark ? 'dark' : 'light');
  }, [palette, setColorScheme]);

  return (
    <ThemeContext value={palette}>
      <StatusBar style={palette.isDark ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export default ThemeProvider;
