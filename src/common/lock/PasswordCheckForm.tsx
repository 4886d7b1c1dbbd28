import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { TextField } from '../../ui/TextField';
import { useTask } from '../useTask';
import { verifyPassword } from './password';
import { useRetryDelayMs } from './useRetryDelayMs';

interface PasswordCheckFormProps {
  submitLabel: string;
  autoFocus: boolean;
  onVerified: () => void;
}

/** Asks for the current password. All instances share one count of failed attempts. */
export function PasswordCheckForm({ submitLabel, autoFocus, onVerified }: PasswordCheckFormProps) {
  const { t } = useTranslation('lock');
  const services = useServices();
  const { isRunning, runTask } = useTask();
  const retryDelayMs = useRetryDelayMs();
  const [password, setPassword] = useState('');
  const [isIncorrect, setIsIncorrect] = useState(false);
  const isDelayed = retryDelayMs > 0 && !isRunning;

  async function submitPassword() {
    if (password === '' || isRunning) return;
    setIsIncorrect(false);
    const result = await runTask(() => verifyPassword(services, password));
    if (result === 'correct') onVerified();
    if (result === 'incorrect') {
      setIsIncorrect(true);
      setPassword('');
    }
  }

  return (
    <Column gap="lg">
      <TextField
        label={t('password')}
        keyboard="password"
        autoComplete="current-password"
        enterKeyHint="go"
        submitBehavior="submit"
        autoFocus={autoFocus}
        value={password}
        error={isIncorrect && !isDelayed ? t('wrongPassword') : undefined}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
      {isDelayed && (
        <Banner tone="error" text={t('retryDelay', { duration: formatCountdown(retryDelayMs) })} />
      )}
      <Button
        label={submitLabel}
        isBusy={isRunning}
        isDisabled={isDelayed || password === ''}
        onPress={submitPassword}
      />
    </Column>
  );
}

function formatCountdown(durationMs: number): string {
  const seconds = Math.ceil(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
