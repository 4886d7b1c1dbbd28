import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { createSlide, THEME_IDS, type ThemeId } from '../../../domain/presentation/Presentation';
import { Column, Row } from '../../../ui/Layout';
import { Text } from '../../../ui/Text';
import { MAX_CONTENT_WIDTH, SCREEN_MARGIN, SPACING } from '../../../ui/theme';
import { SlideThumbnail } from './SlideThumbnail';
import type { PresentationEditor } from './usePresentationEditor';

interface ThemeChoicesProps {
  editor: PresentationEditor;
  onChoose: (themeId: ThemeId) => void;
}

/** Shows the presentation's title in each theme, in two columns. */
export function ThemeChoices({ editor, onChoose }: ThemeChoicesProps) {
  const { t } = useTranslation('presentation');
  const { documentId, presentation } = editor;
  const sheetWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH);
  const width = Math.floor((sheetWidth - 2 * SCREEN_MARGIN - SPACING.md) / 2);
  const slide = createSlide({
    layout: 'title',
    title: presentation.slides[0]?.title || t('list.create'),
  });
  return (
    <Row gap="md" isWrapping style={{ rowGap: SPACING.md }}>
      {THEME_IDS.map(themeId => (
        <Column key={themeId} gap="xs" style={{ width }}>
          <SlideThumbnail
            documentId={documentId}
            slide={slide}
            slideNumber={1}
            themeId={themeId}
            width={width}
            label={t(`themes.${themeId}`)}
            isSelected={themeId === presentation.themeId}
            onPress={() => onChoose(themeId)}
          />
          <Text aria-hidden variant="label">
            {t(`themes.${themeId}`)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}
