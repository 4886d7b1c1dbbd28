import { useTranslation } from 'react-i18next';
import { formatDate, toCalendarDate } from '../../domain/calendarDate';
import { type LawEntry, mayBeOutdated } from '../../domain/law/LawEntry';
import { useServices } from '../../services/useServices';
import { Banner } from '../../ui/Banner';

/** Announces a known change of the article, and warns once the change has taken effect. */
export function ValidityNotice({ entry }: { entry: LawEntry }) {
  const { t } = useTranslation('law');
  const { clock } = useServices();
  if (entry.validUntilDate === undefined) return null;
  const date = formatDate(entry.validUntilDate);
  return mayBeOutdated(entry, toCalendarDate(clock.getTimeMs())) ? (
    <Banner
      tone="warning"
      title={t('entry.outdated.title')}
      text={t('entry.outdated.text', { date })}
    />
  ) : (
    <Banner text={t('entry.changeAhead', { date })} />
  );
}
