import { useTranslation } from 'react-i18next';
import { IncompatibleDatabaseError } from '../database/openDatabase';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { SafeFrame } from '../ui/SafeFrame';
import { Screen } from '../ui/Screen';
import { ThemeProvider } from '../ui/ThemeProvider';

export function LaunchErrorScreen({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation('common');
  const cause = error instanceof IncompatibleDatabaseError ? 'incompatible' : 'failed';
  return (
    <ThemeProvider appearance="system">
      <SafeFrame>
        <Screen title={t('appName')} footer={<Button label={t('retry')} onPress={onRetry} />}>
          <EmptyState
            icon="circle-alert"
            title={t(`launch.${cause}.title`)}
            text={t(`launch.${cause}.text`)}
          />
        </Screen>
      </SafeFrame>
    </ThemeProvider>
  );
}
