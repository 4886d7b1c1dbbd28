import { useTranslation } from 'react-i18next';
import { PasswordSetupScreen } from '../../common/lock/PasswordSetupScreen';
import { useNavigation } from '../../navigation/useNavigation';
import { useDialogs } from '../../ui/dialogs/useDialogs';

export function NewPasswordScreen({ isFirstPassword }: { isFirstPassword: boolean }) {
  const { t } = useTranslation('lock');
  const navigation = useNavigation();
  const dialogs = useDialogs();

  function closeScreen() {
    dialogs.showToast(t('setup.saved'));
    navigation.goBack();
  }

  return <PasswordSetupScreen isFirstPassword={isFirstPassword} onSaved={closeScreen} />;
}
