import { useTranslation } from 'react-i18next';
import licenseNotices from '../../../../generated/licenses.json';
import { useErrorReporter } from '../../../common/useErrorReporter';
import { useNavigation } from '../../../navigation/useNavigation';
import { useServices } from '../../../services/useServices';
import { Icon } from '../../../ui/Icon';
import { Column } from '../../../ui/Layout';
import { ListRow } from '../../../ui/ListRow';
import { FixedScreen, ScreenList } from '../../../ui/Screen';
import { Section } from '../../../ui/Section';
import { SPACING } from '../../../ui/theme';

const DATA_CREDITS = [
  { id: 'law', name: 'Fedlex', url: 'https://www.fedlex.admin.ch' },
  { id: 'weather', name: 'MET Norway', url: 'https://www.met.no/en' },
  { id: 'places', name: 'GeoNames', url: 'https://www.geonames.org' },
  { id: 'holidays', name: 'OpenHolidays', url: 'https://www.openholidaysapi.org' },
  { id: 'encyclopedia', name: 'Wikipedia', url: 'https://www.wikipedia.org' },
] as const;

export function LicensesScreen() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <FixedScreen title={t('licenses.title')}>
      <ScreenList
        data={licenseNotices}
        keyExtractor={notice => notice.name}
        ListHeaderComponent={DataCredits}
        renderItem={({ item: notice }) => (
          <ListRow
            title={notice.name}
            subtitle={notice.licenseId}
            onPress={() => navigation.openRoute({ name: 'licenseText', notice })}
          />
        )}
      />
    </FixedScreen>
  );
}

function DataCredits() {
  const { t } = useTranslation('settings');
  const { systemActions } = useServices();
  const reportError = useErrorReporter();
  return (
    <Column gap="xl" style={{ paddingTop: SPACING.md }}>
      <Section title={t('licenses.data')}>
        {DATA_CREDITS.map(({ id, name, url }) => (
          <ListRow
            key={id}
            role="link"
            title={name}
            subtitle={t(`licenses.credits.${id}`)}
            accessory={<Icon name="external-link" color="secondaryText" size={18} />}
            onPress={() => systemActions.openUrl(url).catch(reportError)}
          />
        ))}
      </Section>
      <Section title={t('licenses.software')} />
    </Column>
  );
}
