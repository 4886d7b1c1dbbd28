import { useTranslation } from 'react-i18next';
import { Disclaimer } from '../../../common/Disclaimer';
import { Screen } from '../../../ui/Screen';

export function DisclaimerScreen() {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('disclaimer')}>
      <Disclaimer />
    </Screen>
  );
}
