import { useTranslation } from 'react-i18next';
import type { UpdateNote } from '../../common/notes/LineRow';
import { DictationButton } from '../../common/voice/DictationButton';
import { changeLineText, toggleLineStyle } from '../../domain/notes/editNote';
import { getLineText, type NoteLine } from '../../domain/notes/noteLines';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Layout';

const STYLE_BUTTONS = [
  { style: 'heading', icon: 'heading' },
  { style: 'bullet', icon: 'list' },
  { style: 'numbered', icon: 'list-ordered' },
  { style: 'check', icon: 'list-todo' },
] as const;

/** Formats line, or dictates into it. */
export function FormatBar({ line, updateNote }: { line: NoteLine; updateNote: UpdateNote }) {
  const { t } = useTranslation('notebook');

  function applyDictation(text: string) {
    // Each partial result repeats the earlier ones, so a line feed would split the line repeatedly.
    updateNote(
      note => changeLineText(note, line.id, text.replaceAll('\n', ' ')),
      `dictation:${line.id}`,
    );
  }

  const isDisabled = line.style === 'verbatim';
  return (
    <Row>
      <Row style={{ flex: 1 }}>
        {STYLE_BUTTONS.map(({ style, icon }) => (
          <IconButton
            key={style}
            icon={icon}
            label={t(`styles.${style}`)}
            isSelected={line.style === style}
            isDisabled={isDisabled}
            onPress={() => updateNote(note => toggleLineStyle(note, line.id, style))}
          />
        ))}
      </Row>
      <DictationButton
        value={getLineText(line)}
        isDisabled={isDisabled}
        onChangeText={applyDictation}
      />
    </Row>
  );
}
