import { useTranslation } from 'react-i18next';
import { formatDate, toCalendarDate } from '../../domain/calendarDate';
import { isSuperseded } from '../../domain/law/ActVersion';
import type { DownloadedArticle } from '../../domain/law/DownloadedArticle';
import { useServices } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { DownloadActButton } from './DownloadActButton';

export function OfficialTextSection({ article }: { article: DownloadedArticle }) {
  const { t } = useTranslation('law');
  const { clock } = useServices();
  const { version } = article;
  const { consolidationDate, nextConsolidationDate, textLanguage } = version;
  return (
    <Section title={t('official.title')} gap="md">
      {nextConsolidationDate && isSuperseded(version, toCalendarDate(clock.getTimeMs())) && (
        <Banner
          tone="warning"
          text={t('official.superseded', { date: formatDate(nextConsolidationDate) })}
        >
          <DownloadActButton actId={article.act} isUpdate />
        </Banner>
      )}
      {article.repealed && <Banner tone="warning" text={t('official.repealed')} />}
      {article.paragraphs.map(({ number, text }, index) => (
        <Text key={index} selectable accessibilityLanguage={textLanguage}>
          {number !== null && (
            <Text variant="label" color="secondaryText">
              {`${number}  `}
            </Text>
          )}
          {text}
        </Text>
      ))}
      <Text variant="caption" color="secondaryText">
        {t('official.source', { date: formatDate(consolidationDate) })}
        {textLanguage === 'en' && ` ${t('official.translation')}`}
      </Text>
    </Section>
  );
}
