import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { AccessNotice } from '../../common/access/AccessNotice';
import { useAccess } from '../../common/access/useAccess';
import { DocumentLoader } from '../../common/documents/DocumentLoader';
import { useAutosave } from '../../common/useAutosave';
import { getPageText, type ScanPage, scanSchema, updatePage } from '../../domain/scanning/scan';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { FixedScreen } from '../../ui/Screen';
import { SCREEN_MARGIN, SPACING, TYPOGRAPHY, useColors } from '../../ui/theme';
import { updateScan } from '../../common/pdf/scanStorage';

interface ScanTextScreenProps {
  documentId: string;
  pageIndex: number;
}

export function ScanTextScreen(props: ScanTextScreenProps) {
  return (
    <DocumentLoader documentId={props.documentId}>
      {document => {
        const page = scanSchema.parse(document.formData).pages[props.pageIndex];
        return page && <PageTextEditor {...props} page={page} />;
      }}
    </DocumentLoader>
  );
}

function PageTextEditor({ documentId, pageIndex, page }: ScanTextScreenProps & { page: ScanPage }) {
  const { t } = useTranslation('scanner');
  const { t: tCommon } = useTranslation('common');
  const services = useServices();
  const navigation = useNavigation();
  const colors = useColors();
  const { denial } = useAccess('edit');
  const [text, setText] = useState(() => getPageText(page));
  const flushChanges = useAutosave(text, correctedText =>
    updateScan(services, documentId, scan => updatePage(scan, page.fileName, { correctedText })),
  );

  async function closeEditor() {
    if (await flushChanges()) navigation.goBack();
  }

  const title = t('text.title', { pageNumber: pageIndex + 1 });
  return (
    <FixedScreen
      title={title}
      toolbar={denial && <AccessNotice action="edit" />}
      footer={<Button label={tCommon('done')} onPress={closeEditor} />}
    >
      <TextInput
        multiline
        aria-label={title}
        autoCorrect={false}
        readOnly={denial !== null}
        value={text}
        onChangeText={setText}
        style={[styles.input, { color: colors.text }]}
      />
    </FixedScreen>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TYPOGRAPHY.body,
    flex: 1,
    paddingHorizontal: SCREEN_MARGIN,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
});
