import { useTranslation } from 'react-i18next';
import { changeLayout } from '../../../domain/presentation/editSlides';
import { hasOverflowingText } from '../../../domain/presentation/layOutText';
import { SLIDE_LAYOUTS, type SlideTextField } from '../../../domain/presentation/Presentation';
import { Banner } from '../../../ui/Banner';
import { Chip } from '../../../ui/Chip';
import { Column, Row } from '../../../ui/Layout';
import { TextField } from '../../../ui/TextField';
import { ImageField } from './ImageField';
import type { PresentationEditor } from './usePresentationEditor';

export function SlideFields({ editor }: { editor: PresentationEditor }) {
  const { t } = useTranslation('presentation');
  const { slide, isReadOnly } = editor;

  function getInputProps(field: SlideTextField) {
    return {
      value: slide[field],
      editable: !isReadOnly,
      onChangeText: (text: string) => editor.setText(field, text),
    };
  }

  return (
    <Column>
      <Row isWrapping aria-label={t('fields.layout')}>
        {SLIDE_LAYOUTS.map(layout => (
          <Chip
            key={layout}
            label={t(`layouts.${layout}`)}
            isSelected={layout === slide.layout}
            isDisabled={isReadOnly}
            onPress={() => editor.updateSlide(current => changeLayout(current, layout))}
          />
        ))}
      </Row>
      <TextField label={t('fields.title')} {...getInputProps('title')} />
      {slide.layout === 'image' && <ImageField editor={editor} />}
      <TextField
        multiline
        label={t(`fields.text.${slide.layout}`)}
        hint={slide.layout === 'title' ? undefined : t('fields.listHint')}
        {...getInputProps('text')}
      />
      {slide.layout === 'twoColumns' && (
        <TextField multiline label={t('fields.rightText')} {...getInputProps('rightText')} />
      )}
      {hasOverflowingText(slide, editor.presentation.themeId) && (
        <Banner tone="warning" text={t('fields.overflow')} />
      )}
      <TextField
        multiline
        label={t('fields.notes')}
        hint={t('fields.notesHint')}
        {...getInputProps('notes')}
      />
    </Column>
  );
}
