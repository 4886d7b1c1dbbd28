import { FormikProvider, useFormik } from 'formik';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import {
  MIN_PASSWORD_LENGTH,
  type NewPassword,
  validateNewPassword,
} from '../../domain/lock/passwordRules';
import { useServices } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormCheckbox, FormTextField } from '../../ui/form/FormFields';
import { FormScreen } from '../../ui/form/FormScreen';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { useTask } from '../useTask';
import { setPassword } from './password';
import { useBiometricsEnrolment } from './useBiometricsEnrolment';

interface PasswordSetupScreenProps {
  /** False when an existing password is replaced: the biometrics setting then stays as it is. */
  isFirstPassword: boolean;
  onSaved: () => void;
  onSkip?: () => void;
  onBack?: () => void;
}

export function PasswordSetupScreen(props: PasswordSetupScreenProps) {
  const { isFirstPassword, onSaved, onSkip, onBack } = props;
  const { t } = useTranslation('lock');
  const services = useServices();
  const enableBiometrics = useBiometricsEnrolment();
  const { isRunning, runTask } = useTask();
  const repeatedPasswordRef = useRef<TextInput>(null);
  const lengthRule = t('setup.too-short', { minLength: MIN_PASSWORD_LENGTH });

  function validateValues(values: NewPassword) {
    const errorCode = validateNewPassword(values);
    if (errorCode === 'too-short') return { password: lengthRule };
    return errorCode === 'mismatch' ? { repeatedPassword: t('setup.mismatch') } : {};
  }

  const form = useFormik({
    initialValues: { password: '', repeatedPassword: '', biometricsEnabled: false },
    validate: validateValues,
    onSubmit: values =>
      runTask(async () => {
        await setPassword(services, values.password);
        if (values.biometricsEnabled) await enableBiometrics();
        onSaved();
      }),
  });

  const footer = (
    <>
      <Button label={t('setup.save')} isBusy={isRunning} onPress={form.submitForm} />
      {onSkip && (
        <Button variant="plain" label={t('setup.skip')} isDisabled={isRunning} onPress={onSkip} />
      )}
    </>
  );

  return (
    <FormikProvider value={form}>
      <FormScreen
        title={isFirstPassword ? t('setup.title') : t('changePassword')}
        onBack={onBack}
        footer={footer}
      >
        <Column>
          <Text>{t('explanation')}</Text>
          <Banner tone="warning" text={t('setup.noRecovery')} />
        </Column>
        <Column gap="lg">
          <FormTextField
            name="password"
            label={t('setup.newPassword')}
            hint={lengthRule}
            keyboard="password"
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => repeatedPasswordRef.current?.focus()}
          />
          <FormTextField
            ref={repeatedPasswordRef}
            name="repeatedPassword"
            label={t('setup.repeatPassword')}
            keyboard="password"
            enterKeyHint="done"
          />
          {isFirstPassword && services.biometrics.isAvailable() && (
            <FormCheckbox name="biometricsEnabled" label={t('biometrics.label')} />
          )}
        </Column>
      </FormScreen>
    </FormikProvider>
  );
}
