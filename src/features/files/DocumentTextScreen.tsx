import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { DocumentLoader } from '../../common/documents/DocumentLoader';
import { useDocumentMenu } from '../../common/documents/useDocumentMenu';
import { useTextActions } from '../../common/pdf/useTextActions';
import type { StoredDocument } from '../../database/documents';
import { useNavigation } from '../../navigation/useNavigation';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { IconButton } from '../../ui/IconButton';
import { FixedScreen, ScreenList } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACING } from '../../ui/theme';
import { useDocumentSharing } from './sharing/useDocumentSharing';

export function DocumentTextScreen({ documentId }: { documentId: string }) {
  return (
    <DocumentLoader documentId={documentId}>
      {document => <DocumentText document={document} />}
    </DocumentLoader>
  );
}

function DocumentText({ document }: { document: StoredDocument }) {
  const { t } = useTranslation(['files', 'common']);
  const navigation = useNavigation();
  const showDocumentMenu = useDocumentMenu();
  const { ask, translate, understand } = useTextActions(document.id);
  const { isSharing, shareDocument } = useDocumentSharing();
  const paragraphs = useMemo(() => document.body.split(/[\n\f]+/), [document.body]);
  const showMenu = () =>
    showDocumentMenu(document, { actions: [understand, translate], onDeleted: navigation.goBack });

  return (
    <FixedScreen
      title={document.title || t('common:untitled')}
      actions={
        <>
          <IconButton
            icon="share"
            label={t('common:share')}
            isDisabled={isSharing}
            onPress={() => shareDocument(document)}
          />
          <IconButton icon="ellipsis" label={t('common:more')} onPress={showMenu} />
        </>
      }
      footer={<Button icon={ask.icon} label={ask.label} onPress={ask.value} />}
    >
      <ScreenList
        data={paragraphs}
        ListHeaderComponent={<Banner text={t('textOnly')} />}
        renderItem={({ item: paragraph }) => <Text selectable>{paragraph}</Text>}
        contentContainerStyle={{ gap: SPACING.md }}
      />
    </FixedScreen>
  );
}
