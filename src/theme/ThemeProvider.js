import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { DEFAULT_THEME } from '../../functions/domain/constants';
import { PALETTES } from './palettes';
import { ThemeContext } from './ThemeContext';

function ThemeProvider({ theme, setColorScheme, children }) {
  // A later release on another phone can store a theme that this one lacks.
  const palette = PALETTES[theme] ?? PALETTES[DEFAULT_THEME];
  const barIconStyle = palette.isDark ? 'light' : 'dark';

  useEffect(() => {
    setBackgroundColorAsync(palette.page);
    // The color scheme drives the keyboard and the native pickers.
    setColorScheme(palette.isDark ? 'dark' : 'light');
  }, [palette, setColorScheme]);

  return (
    <ThemeContext value={palette}>
      <StatusBar style={barIconStyle} />
      <NavigationBar style={barIconStyle} />
      {children}
    </ThemeContext>
  );
}

export default ThemeProvider;
