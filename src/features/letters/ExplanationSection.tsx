import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AccessNotice } from '../../common/access/AccessNotice';
import { useAccess } from '../../common/access/useAccess';
import { formatCitationAsWritten } from '../../common/chat/formatCitationAsWritten';
import { useTask } from '../../common/useTask';
import type { StoredDocument } from '../../database/documents';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices, useSetting } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { Markdown } from '../../ui/Markdown';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { explainLetter, type LetterExplanation } from './explainLetter';

export function ExplanationSection({
  document,
  facts,
}: {
  document: StoredDocument;
  facts: string;
}) {
  const { t } = useTranslation(['letters', 'common']);
  const services = useServices();
  const language = useSetting('uiLanguage');
  const { openRoute } = useNavigation();
  const { denial, requestAccess } = useAccess('ai');
  const { isRunning, runTask, cancelTask } = useTask();
  const [streamedText, setStreamedText] = useState('');
  const [explanation, setExplanation] = useState<LetterExplanation>();

  async function generateExplanation(signal: AbortSignal) {
    setStreamedText('');
    setExplanation(
      await explainLetter(services, {
        letterText: document.body,
        facts,
        language,
        signal,
        onText: setStreamedText,
      }),
    );
  }

  return (
    <Section title={t('explanation.title')} gap="md">
      <AccessNotice action="ai" />
      {isRunning && <Markdown text={streamedText || t('explanation.progress')} />}
      {!isRunning && explanation?.text ? <CheckedExplanation explanation={explanation} /> : null}
      {denial === null && (
        <>
          <Button
            variant="secondary"
            icon={isRunning ? undefined : 'sparkles'}
            label={isRunning ? t('common:stop') : t('explanation.start')}
            onPress={isRunning ? cancelTask : () => requestAccess() && runTask(generateExplanation)}
          />
          <View>
            <ListRow
              icon="languages"
              title={t('explanation.translate')}
              onPress={() => openRoute({ name: 'translator', documentId: document.id })}
            />
            <ListRow
              icon="message-circle"
              title={t('explanation.ask')}
              onPress={() => openRoute({ name: 'conversation', attachedDocumentId: document.id })}
            />
          </View>
        </>
      )}
    </Section>
  );
}

function CheckedExplanation({ explanation }: { explanation: LetterExplanation }) {
  const { t } = useTranslation(['letters', 'chat']);
  const language = useSetting('uiLanguage');
  const { text, unverifiedCitations, unsupportedFigures, isPartial } = explanation;
  const citationList = unverifiedCitations
    .map(id => formatCitationAsWritten(id, text, language))
    .join(', ');
  const decisionList = explanation.unsupportedDecisions.join(', ');
  const figureList = unsupportedFigures.join('; ');
  const warnings = [
    citationList && t('chat:warning.citations', { list: citationList }),
    decisionList && t('chat:warning.decisions', { list: decisionList }),
    figureList && t('explanation.unsupportedFigures', { list: figureList }),
    isPartial && t('explanation.partial'),
  ].filter(Boolean);
  return (
    <>
      <Markdown text={text} />
      {warnings.length > 0 && (
        <Banner tone="warning" title={t('chat:warning.title')} text={warnings.join('\n')} />
      )}
      <Text variant="caption" color="secondaryText">
        {t('explanation.notice')}
      </Text>
    </>
  );
}
