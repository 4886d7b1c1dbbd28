import { useTranslation } from 'react-i18next';
import { AccessNotice } from '../../common/access/AccessNotice';
import { useAccess } from '../../common/access/useAccess';
import { useDocumentPicker } from '../../common/documents/useDocumentPicker';
import { useNavigation } from '../../navigation/useNavigation';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';

export function LetterSourceScreen() {
  const { t } = useTranslation(['letters', 'tools', 'documents']);
  const { openRoute } = useNavigation();
  const { requestAccess } = useAccess('edit');
  const pickDocument = useDocumentPicker();
  const openLetter = (documentId: string) => openRoute({ name: 'letterAssistant', documentId });

  async function pickLetter() {
    const document = await pickDocument();
    if (document) openLetter(document.id);
  }

  return (
    <Screen
      title={t('tools:letterAssistant.title')}
      footer={
        <Button
          icon="camera"
          label={t('source.photograph')}
          onPress={() => requestAccess() && openRoute({ name: 'scanner', onScanned: openLetter })}
        />
      }
    >
      <AccessNotice action="edit" />
      <Column gap="sm">
        <Text variant="title">{t('source.heading')}</Text>
        <Text color="secondaryText">{t('source.text')}</Text>
      </Column>
      <Section title={t('source.alternatives')}>
        <ListRow
          icon="image"
          title={t('documents:photo.choose')}
          onPress={() =>
            requestAccess() &&
            openRoute({ name: 'scanner', startsImport: true, onScanned: openLetter })
          }
        />
        <ListRow icon="file" title={t('source.file')} onPress={pickLetter} />
        <ListRow
          icon="clipboard-paste"
          title={t('paste.title')}
          onPress={() => requestAccess() && openRoute({ name: 'letterText' })}
        />
      </Section>
    </Screen>
  );
}
