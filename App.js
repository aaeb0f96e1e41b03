import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import AppShell from './src/components/AppShell';
import DoubleTapHost from './src/components/DoubleTapHost';
import ErrorBoundary from './src/components/feedback/ErrorBoundary';
import FeedbackProvider from './src/components/feedback/FeedbackProvider';
import ModalHost from './src/components/modal/ModalHost';
import RootNavigator from './src/navigation/RootNavigator';
import { createAccountManager } from './src/services/accountManager';
import { AccountManagerContext } from './src/state/AccountContext';
import { ClockProvider } from './src/state/ClockContext';
import { ServicesContext } from './src/state/ServicesContext';
import ThemeProvider from './src/theme/ThemeProvider';

/** `services` is a result of createServices, built by the entry point. */
function App({ services }) {
  const [accountManager] = useState(() => createAccountManager(services));
  const theme = useStore(accountManager.device, (state) => state.value.theme);
  useEffect(() => accountManager.startWatching(), [accountManager]);

  return (
    <AppShell>
      <ServicesContext value={services}>
        <AccountManagerContext value={accountManager}>
          <ThemeProvider theme={theme} setColorScheme={services.setColorScheme}>
            <ErrorBoundary>
              <ClockProvider>
                <DoubleTapHost>
                  <ModalHost>
                    <FeedbackProvider>
                      <RootNavigator />
                    </FeedbackProvider>
                  </ModalHost>
                </DoubleTapHost>
              </ClockProvider>
            </ErrorBoundary>
          </ThemeProvider>
        </AccountManagerContext>
      </ServicesContext>
    </AppShell>
  );
}

export default App;
