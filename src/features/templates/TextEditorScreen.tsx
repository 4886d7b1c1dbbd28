import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessNotice } from '../../common/access/AccessNotice';
import { useAccess } from '../../common/access/useAccess';
import { BlockView } from '../../common/documents/BlockView';
import { useAutosave } from '../../common/useAutosave';
import type { Block } from '../../domain/document/DocumentModel';
import { applyEdits, type BlockEdits, getEditableTexts } from '../../domain/document/editBlocks';
import { toPlainString } from '../../domain/document/richText';
import { useNavigation } from '../../navigation/useNavigation';
import { useServices } from '../../services/useServices';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/Layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { MIN_TOUCH_SIZE, TYPOGRAPHY } from '../../ui/theme';
import { DraftLoader, type GeneratedDocument } from './DraftLoader';
import { updateDraft } from './draftStorage';

export function TextEditorScreen({ documentId }: { documentId: string }) {
  return (
    <DraftLoader documentId={documentId}>{document => <TextEditor {...document} />}</DraftLoader>
  );
}

function TextEditor({ summary, output }: GeneratedDocument) {
  const { t } = useTranslation(['templates', 'common']);
  const services = useServices();
  const navigation = useNavigation();
  const { denial } = useAccess('edit');
  // Edits refer to the blocks as they were opened, so an emptied field stays until the screen closes.
  const [blocks] = useState(output.blocks);
  const [edits, setEdits] = useState<BlockEdits>({});
  const flushChanges = useAutosave(edits, newEdits =>
    updateDraft(services, summary.id, {
      output: { ...output, blocks: applyEdits(blocks, newEdits), isEdited: true },
    }),
  );

  async function closeEditor() {
    if (await flushChanges()) navigation.goBack();
  }

  function getLabel(block: Block, textIndex: number): string {
    if (block.type === 'labelValues') return toPlainString(block.rows[textIndex]?.label ?? '');
    if (block.type === 'list') return t('text.item', { number: textIndex + 1 });
    return block.type === 'heading' ? t('text.heading') : t('text.paragraph');
  }

  function renderBlock(block: Block, blockIndex: number) {
    const texts = edits[blockIndex] ?? getEditableTexts(block);
    if (texts.length === 0) return <BlockView key={blockIndex} block={block} />;
    const setText = (textIndex: number, newText: string) =>
      setEdits({
        ...edits,
        [blockIndex]: texts.map((text, index) => (index === textIndex ? newText : text)),
      });
    return texts.map((text, textIndex) => (
      <TextField
        key={textIndex}
        multiline
        scrollEnabled={false}
        readOnly={denial !== null}
        label={getLabel(block, textIndex)}
        value={text}
        onChangeText={newText => setText(textIndex, newText)}
        style={[{ minHeight: MIN_TOUCH_SIZE }, block.type === 'heading' && TYPOGRAPHY.heading]}
      />
    ));
  }

  return (
    <Screen
      title={t('text.title')}
      footer={<Button label={t('common:done')} onPress={closeEditor} />}
    >
      <AccessNotice action="edit" />
      <Text variant="caption" color="secondaryText">
        {t('text.hint')}
      </Text>
      <Column>{blocks.map(renderBlock)}</Column>
    </Screen>
  );
}
