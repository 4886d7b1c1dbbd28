import { useTranslation } from 'react-i18next';
import { getTemplateRoute } from '../../common/documents/getTemplateRoute';
import { useTask } from '../../common/useTask';
import { getSenderProfile } from '../../database/contacts';
import type { LetterDetails } from '../../domain/letters/analyzeLetter';
import type { ReplyPrefill } from '../../domain/letters/prefill';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';

export function ReplyButton({ reply, details }: { reply: ReplyPrefill; details: LetterDetails }) {
  const { t } = useTranslation('letters');
  const { database } = useServices();
  const { openRoute } = useNavigation();
  const { runTask } = useTask();

  async function openReply() {
    const { addressee, language } = details;
    // The sender profile is more reliable than a recognised address.
    const hasProfile = (await getSenderProfile(database)).name !== '';
    const senderInputs = hasProfile ? {} : { sender: addressee, signingPlace: addressee?.town };
    openRoute(
      getTemplateRoute(reply.templateId, {
        ...reply.initialValues,
        ...senderInputs,
        documentLanguage: language,
      }),
    );
  }

  return <Button label={t('result.reply')} onPress={() => void runTask(openReply)} />;
}
