import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '../../common/access/useAccess';
import { useToday } from '../../common/deadlines/useToday';
import { DefinedFormScreen } from '../../common/forms/DefinedFormScreen';
import { useForm } from '../../common/forms/useForm';
import { useDiscardGuard } from '../../common/useDiscardGuard';
import { saveDeadline, type SavedDeadline } from '../../database/deadlines';
import { formatDate } from '../../domain/calendarDate';
import { createInputs } from '../../domain/forms/formInputs';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { deadlineForm } from './deadlineForm';

export function DeadlineEditorScreen({ deadline }: { deadline?: SavedDeadline }) {
  const { t } = useTranslation(['deadlines', 'common']);
  const { database, cryptography } = useServices();
  const navigation = useNavigation();
  const { requestAccess } = useAccess('edit');
  const today = useToday();
  const [id] = useState(() => deadline?.id ?? cryptography.createUuid());

  const form = useForm({
    definition: deadlineForm,
    initialInputs: createInputs(
      deadlineForm.fields,
      { today },
      deadline && { ...deadline, dueDate: formatDate(deadline.dueDate) },
    ),
    async onSubmit({ title, dueDate, delivery = null }) {
      if (!requestAccess()) return;
      const { documentId = null, isDone = false } = deadline ?? {};
      await saveDeadline(database, { id, title, dueDate, delivery, documentId, isDone });
      navigation.goBack();
    },
  });

  useDiscardGuard(form.formik.dirty);

  return (
    <DefinedFormScreen
      title={deadline ? t('edit') : t('add')}
      form={form}
      submitLabel={t('common:save')}
    />
  );
}
