import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollView, StyleSheet, View } from 'react-native';
import { AccessNotice } from '../../../common/access/AccessNotice';
import { useDocumentMenu } from '../../../common/documents/useDocumentMenu';
import type { DocumentSummary } from '../../../database/documents';
import {
  createSlide,
  SLIDE_LAYOUTS,
  type SlideLayout,
  type ThemeId,
} from '../../../domain/presentation/Presentation';
import { useNavigation } from '../../../navigation/useNavigation';
import { Button } from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import type { IconName } from '../../../ui/Icon';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Layout';
import { Screen } from '../../../ui/Screen';
import { UndoButtons } from '../../../ui/UndoButtons';
import { usePptxExport } from '../usePptxExport';
import { SlideFields } from './SlideFields';
import { SlidePreview } from './SlidePreview';
import { SlideStrip } from './SlideStrip';
import { ThemeChoices } from './ThemeChoices';
import type { PresentationEditor } from './usePresentationEditor';

const LAYOUT_ICONS: Record<SlideLayout, IconName> = {
  title: 'type',
  bullets: 'list',
  twoColumns: 'columns-2',
  image: 'image',
};

interface EditorViewProps {
  document: DocumentSummary;
  editor: PresentationEditor;
  onPresent: () => void;
}

export function EditorView({ document, editor, onPresent }: EditorViewProps) {
  const { t } = useTranslation(['presentation', 'common']);
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const showDocumentMenu = useDocumentMenu();
  const scrollRef = useRef<ScrollView>(null);
  const { isExporting, createExportAction } = usePptxExport();

  async function chooseNewSlide() {
    const options = SLIDE_LAYOUTS.map(value => ({
      value,
      label: t(`layouts.${value}`),
      icon: LAYOUT_ICONS[value],
    }));
    const layout = await dialogs.chooseOption({ title: t('editor.add'), options });
    if (!layout) return;
    editor.addSlide(createSlide({ layout }));
    scrollRef.current?.scrollTo({ y: 0 });
  }

  async function chooseTheme() {
    const themeId = await dialogs.showSheet<ThemeId>({
      title: t('editor.theme'),
      renderContent: closeSheet => <ThemeChoices editor={editor} onChoose={closeSheet} />,
    });
    if (themeId) editor.setTheme(themeId);
  }

  function showMenu() {
    const actions = [createExportAction(document, editor.presentation)];
    return showDocumentMenu(document, { actions, onDeleted: navigation.goBack });
  }

  return (
    <Screen
      scrollRef={scrollRef}
      title={document.title || t('common:untitled')}
      subtitle={isExporting ? t('editor.exporting') : undefined}
      actions={
        <>
          <UndoButtons {...editor} />
          <IconButton
            icon="share"
            label={t('editor.menu')}
            isDisabled={isExporting}
            onPress={showMenu}
          />
        </>
      }
      footer={
        <Row>
          <IconButton
            icon="plus"
            label={t('editor.add')}
            isDisabled={!editor.canAddSlide}
            onPress={chooseNewSlide}
          />
          <IconButton
            icon="palette"
            label={t('editor.theme')}
            isDisabled={editor.isReadOnly}
            onPress={chooseTheme}
          />
          <View style={styles.mainAction}>
            <Button icon="play" label={t('editor.present')} onPress={onPresent} />
          </View>
        </Row>
      }
    >
      <AccessNotice action="edit" />
      <Column gap="sm">
        <SlideStrip editor={editor} />
        <SlidePreview editor={editor} />
        <SlideFields key={editor.slideIndex} editor={editor} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ mainAction: { flex: 1 } });
