import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { LockGate } from '../features/lock/LockGate';
import { StackView } from '../navigation/StackView';
import { useSetting } from '../services/useServices';
import { DialogProvider } from '../ui/dialogs/DialogProvider';
import { SafeFrame } from '../ui/SafeFrame';
import { ThemeProvider } from '../ui/ThemeProvider';
import { EmptyDetail, Home } from './Home';
import { isFullWidthRoute, renderRoute } from './renderRoute';
import { useStartupScreen } from './useStartupScreen';

export function AppContent() {
  const { i18n } = useTranslation();
  const uiLanguage = useSetting('uiLanguage');
  const appearance = useSetting('appearance');

  useEffect(() => {
    if (i18n.language !== uiLanguage) void i18n.changeLanguage(uiLanguage);
  }, [i18n, uiLanguage]);

  return (
    <ThemeProvider appearance={appearance}>
      <LockGate>
        <DialogProvider>
          <SafeFrame>
            <AppStack />
          </SafeFrame>
        </DialogProvider>
      </LockGate>
    </ThemeProvider>
  );
}

function AppStack() {
  const startupScreen = useStartupScreen();
  return (
    <StackView
      home={startupScreen ?? <Home />}
      emptyDetail={startupScreen ? undefined : <EmptyDetail />}
      renderRoute={renderRoute}
      isFullWidthRoute={isFullWidthRoute}
    />
  );
}
