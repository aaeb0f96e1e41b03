import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useContext, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layout } from '../../theme/layout';
import { GUTTER, SPACING } from '../../theme/metrics';
import { useStyles } from '../../theme/ThemeContext';
import ToastHost from '../feedback/ToastHost';
import KeyboardSafeView from './KeyboardSafeView';
import ScrollBody from './ScrollBody';
import StackHeader from './StackHeader';

/**
 * The frame of every screen: safe areas, keyboard avoidance, a header and a pinned `footer`.
 * `title` gives the standard header with Back. Set `hasList` if the children scroll by themselves.
 * `isDense` tightens the spacing of a body that has to fit without scrolling.
 */
function Screen({ title, headerAction, header, footer, hasList, isDense, children }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  useEffect(hideSplashScreen, []);

  return (
    <KeyboardSafeView bottomInset={bottomInset} style={[styles.page, { paddingTop: insets.top }]}>
      <ToastHost>
        {title ? <StackHeader title={title} action={headerAction} /> : header}
        {hasList ? (
          <View style={layout.fill}>{children}</View>
        ) : (
          <ScrollBody isDense={isDense}>{children}</ScrollBody>
        )}
      </ToastHost>
      {footer && <View style={styles.footer}>{footer}</View>}
    </KeyboardSafeView>
  );
}

const createStyles = (palette) => ({
  page: { backgroundColor: palette.page },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
});

export default Screen;
