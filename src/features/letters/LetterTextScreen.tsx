import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccess } from '../../common/access/useAccess';
import { useToday } from '../../common/deadlines/useToday';
import { DefinedFormScreen } from '../../common/forms/DefinedFormScreen';
import { useForm } from '../../common/forms/useForm';
import { useDiscardGuard } from '../../common/useDiscardGuard';
import { createDocument } from '../../database/documents';
import { formatDate } from '../../domain/calendarDate';
import { defineForm } from '../../domain/forms/FormDefinition';
import { MAX_LETTER_LENGTH } from '../../domain/letters/parseLetterText';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';

/** Stores a pasted letter as a note, so that a saved deadline and the translator can open it. */
export function LetterTextScreen() {
  const { t } = useTranslation(['letters', 'common']);
  const services = useServices();
  const navigation = useNavigation();
  const { requestAccess } = useAccess('edit');
  const today = useToday();
  const definition = useMemo(
    () =>
      defineForm({
        fields: {
          text: {
            kind: 'multiline',
            label: t('paste.label'),
            hint: t('paste.hint'),
            maxLength: MAX_LETTER_LENGTH,
          },
        },
      }),
    [t],
  );
  const form = useForm({
    definition,
    initialInputs: { text: '' },
    onSubmit: ({ text }) => saveLetter(text),
  });
  useDiscardGuard(form.formik.dirty);

  async function saveLetter(body: string) {
    if (!requestAccess()) return;
    const id = services.cryptography.createUuid();
    const title = t('paste.documentTitle', { date: formatDate(today) });
    await createDocument(services, { id, kind: 'note', title, body });
    navigation.replaceRoute({ name: 'letterAssistant', documentId: id });
  }

  return (
    <DefinedFormScreen title={t('paste.title')} form={form} submitLabel={t('common:continue')} />
  );
}
