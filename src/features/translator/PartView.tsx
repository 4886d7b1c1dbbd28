import type { TFunction } from 'i18next';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Language } from '../../domain/language';
import type { TranslationPart } from '../../domain/translation/translationParts';
import { Banner } from '../../ui/Banner';
import { Column } from '../../ui/Layout';
import { Text } from '../../ui/Text';
import { SPACING, useColors } from '../../ui/theme';

export function getPartNotice(
  { status, missingFigures }: TranslationPart,
  t: TFunction<'translator'>,
): string | null {
  if (status !== 'completed' && status !== 'streaming') return t(`status.${status}`);
  return missingFigures.length > 0
    ? t('missingFigures', { figures: missingFigures.join('; ') })
    : null;
}

interface PartViewProps {
  part: TranslationPart;
  targetLanguage: Language;
  showsSource: boolean;
}

/** Memoized, so that streaming renders one part only. */
export const PartView = memo(PartContent);

function PartContent({ part, targetLanguage, showsSource }: PartViewProps) {
  const { t } = useTranslation('translator');
  const colors = useColors();
  const notice = getPartNotice(part, t);
  const isUnfinished = part.status !== 'completed' && part.status !== 'streaming';
  return (
    <Column>
      {part.text !== '' && (
        <Text selectable accessibilityLanguage={targetLanguage}>
          {part.text}
        </Text>
      )}
      {notice !== null && <Banner tone="warning" text={notice} />}
      {(showsSource || isUnfinished) && (
        <Column
          style={{ borderLeftWidth: 2, borderColor: colors.divider, paddingLeft: SPACING.md }}
        >
          <Text selectable color="secondaryText">
            {part.sourceText.trim()}
          </Text>
        </Column>
      )}
    </Column>
  );
}
