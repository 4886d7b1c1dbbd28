import type { i18n } from 'i18next';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { logError } from '../common/logError';
import { selectLanguage } from '../domain/language';
import { createI18n } from '../i18n/createI18n';
import { openServices } from '../services/openServices';
import type { Ports, Services } from '../services/Services';
import { ServicesContext } from '../services/useServices';
import { ThemeProvider } from '../ui/ThemeProvider';
import { UiPrimitivesContext } from '../ui/useUiPrimitives';
import { AppContent } from './AppContent';
import { LaunchErrorScreen } from './LaunchErrorScreen';

type LaunchResult = { i18n: i18n } & ({ services: Services } | { error: unknown });

export interface AppProps {
  ports: Ports;
  /** Runs once the services are open, before the first screen shows. */
  onServicesOpen?: (services: Services) => Promise<void>;
}

export function App({ ports, onServicesOpen }: AppProps) {
  const [launchResult, setLaunchResult] = useState<LaunchResult | null>(null);
  const isLaunching = launchResult === null;
  const { SafeAreaProvider } = ports.uiPrimitives;

  useEffect(() => {
    if (isLaunching) void launchApp({ ports, onServicesOpen }).then(setLaunchResult);
  }, [isLaunching, ports, onServicesOpen]);

  if (isLaunching) return <ThemeProvider appearance="system">{null}</ThemeProvider>;
  return (
    <UiPrimitivesContext value={ports.uiPrimitives}>
      <SafeAreaProvider>
        <I18nextProvider i18n={launchResult.i18n}>
          {'services' in launchResult ? (
            <ServicesContext value={launchResult.services}>
              <AppContent />
            </ServicesContext>
          ) : (
            <LaunchErrorScreen error={launchResult.error} onRetry={() => setLaunchResult(null)} />
          )}
        </I18nextProvider>
      </SafeAreaProvider>
    </UiPrimitivesContext>
  );
}

async function launchApp({ ports, onServicesOpen }: AppProps): Promise<LaunchResult> {
  try {
    const services = await openServices(ports);
    await onServicesOpen?.(services);
    return { services, i18n: await createI18n(services.settings.store.getState().uiLanguage) };
  } catch (error) {
    logError(error);
    return { error, i18n: await createI18n(selectLanguage(ports.device.getLocaleTags())) };
  }
}
