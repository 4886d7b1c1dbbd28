import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { deleteAllData } from '../../../archive/deleteAllData';
import { useTask } from '../../../common/useTask';
import { isDeletionConfirmed } from '../../../domain/isDeletionConfirmed';
import { useNavigation } from '../../../navigation/useNavigation';
import { useServices } from '../../../services/useServices';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import { Column } from '../../../ui/Layout';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';

export function DataDeletionScreen() {
  const { t } = useTranslation('data');
  const services = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { isRunning, runTask } = useTask();
  const [confirmationText, setConfirmationText] = useState('');

  async function deleteData() {
    await deleteAllData(services);
    dialogs.showToast(t('deletion.done'));
    navigation.goHome();
  }

  const footer = (
    <Button
      label={t('deletion.action')}
      isBusy={isRunning}
      isDisabled={!isDeletionConfirmed(confirmationText)}
      onPress={() => runTask(deleteData)}
    />
  );

  return (
    <Screen title={t('deletion.title')} footer={footer}>
      <Column>
        <Text>{t('deletion.text')}</Text>
        <Text color="secondaryText">{t('deletion.acts')}</Text>
        <Text color="secondaryText">{t('deletion.kept')}</Text>
        <Button
          variant="link"
          label={t('deletion.exportFirst')}
          isDisabled={isRunning}
          onPress={() => navigation.openRoute({ name: 'dataExport' })}
        />
      </Column>
      <TextField
        label={t('deletion.confirmLabel')}
        keyboard="code"
        value={confirmationText}
        onChangeText={setConfirmationText}
      />
    </Screen>
  );
}
