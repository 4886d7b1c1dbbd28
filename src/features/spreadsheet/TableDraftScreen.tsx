import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessNotice } from '../../common/access/AccessNotice';
import { useAccess } from '../../common/access/useAccess';
import { useTask } from '../../common/useTask';
import { createDraftedWorkbook } from '../../domain/spreadsheet/tableDraft';
import { useLeaveGuard, useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { Screen } from '../../ui/Screen';
import { TextField } from '../../ui/TextField';
import { generateTableDraft } from './generateTableDraft';
import { createSpreadsheet } from './spreadsheetStorage';

export function TableDraftScreen() {
  const { t } = useTranslation(['spreadsheet', 'common']);
  const services = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const { denial, requestAccess } = useAccess('ai');
  const { isRunning, runTask, cancelTask } = useTask();
  const [description, setDescription] = useState('');
  const isBlank = description.trim() === '';

  useLeaveGuard(
    isBlank
      ? null
      : () =>
          dialogs.confirmAction({
            title: t('common:unsaved.leaveTitle'),
            confirmLabel: t('common:unsaved.discard'),
          }),
  );

  async function openDraftedTable(signal: AbortSignal) {
    const draft = await generateTableDraft(services.languageModel, description, signal);
    if (!draft) return;
    const workbook = createDraftedWorkbook(draft, {
      sheetName: `${t('sheets.baseName')}1`,
      total: t('draft.total'),
    });
    const documentId = await createSpreadsheet(
      services,
      draft.title.trim() || t('list.create'),
      workbook,
    );
    navigation.replaceRoute({ name: 'spreadsheet', documentId });
  }

  return (
    <Screen
      title={t('draft.title')}
      footer={
        <>
          <Button
            label={t('draft.submit')}
            icon="sparkles"
            isBusy={isRunning}
            isDisabled={isBlank || denial !== null}
            onPress={() => requestAccess() && runTask(openDraftedTable)}
          />
          {isRunning && <Button variant="plain" label={t('common:stop')} onPress={cancelTask} />}
        </>
      }
    >
      <AccessNotice action="ai" />
      <TextField
        multiline
        label={t('draft.label')}
        placeholder={t('draft.example')}
        hint={t('draft.hint')}
        value={description}
        editable={!isRunning}
        onChangeText={setDescription}
      />
      {isRunning && <Banner text={t('draft.progress')} />}
    </Screen>
  );
}
