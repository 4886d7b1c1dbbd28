import { useTranslation } from 'react-i18next';
import { CALCULATOR_IDS, type CalculatorId } from '../../domain/calculators/catalog';
import { useNavigation } from '../../navigation/useNavigation';
import type { IconName } from '../../ui/Icon';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';

/** Each tool's name is its route's name and the key of its messages. */
const TOOLS_BY_SECTION = {
  letters: [
    { name: 'letterAssistant', icon: 'mail-open' },
    { name: 'deadlines', icon: 'calendar-clock' },
    { name: 'lawBrowser', icon: 'book-open' },
    { name: 'scanner', icon: 'scan-text' },
    { name: 'translator', icon: 'languages' },
  ],
  business: [
    { name: 'invoiceList', icon: 'receipt-text' },
    { name: 'qrScanner', icon: 'qr-code' },
    { name: 'companyLookup', icon: 'building-2' },
    { name: 'currencyConverter', icon: 'arrow-right-left' },
  ],
  office: [
    { name: 'pdfTools', icon: 'file-pen-line' },
    { name: 'recorder', icon: 'mic' },
    { name: 'notebook', icon: 'notebook-pen' },
    { name: 'spreadsheets', icon: 'table' },
    { name: 'presentations', icon: 'presentation' },
    { name: 'calculator', icon: 'calculator' },
  ],
} as const;

const CALCULATOR_ICONS: Record<CalculatorId, IconName> = {
  deadline: 'alarm-clock',
  employmentNotice: 'briefcase',
  salaryContinuation: 'heart-pulse',
  leaseNotice: 'house',
  rentChange: 'percent',
  rentIncreaseTiming: 'trending-up',
  defaultInterest: 'coins',
  limitation: 'hourglass',
  inheritance: 'users',
};

export function ToolsScreen() {
  const { t } = useTranslation('common');
  return (
    <Screen title={t('tabs.tools')}>
      <ToolSection sectionId="letters" />
      <CalculatorSection />
      <ToolSection sectionId="business" />
      <ToolSection sectionId="office" />
    </Screen>
  );
}

function ToolSection({ sectionId }: { sectionId: keyof typeof TOOLS_BY_SECTION }) {
  const { t } = useTranslation('tools');
  const navigation = useNavigation();
  return (
    <Section title={t(`sections.${sectionId}`)}>
      {TOOLS_BY_SECTION[sectionId].map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`${name}.title`)}
          subtitle={t(`${name}.subtitle`)}
          onPress={() => navigation.openRoute({ name })}
        />
      ))}
    </Section>
  );
}

function CalculatorSection() {
  const { t } = useTranslation(['calculators', 'tools']);
  const navigation = useNavigation();
  return (
    <Section title={t('tools:sections.calculators')}>
      {CALCULATOR_IDS.map(calculatorId => (
        <ListRow
          key={calculatorId}
          icon={CALCULATOR_ICONS[calculatorId]}
          title={t(`titles.${calculatorId}`)}
          subtitle={t(`subtitles.${calculatorId}`)}
          onPress={() => navigation.openRoute({ name: 'legalCalculator', calculatorId })}
        />
      ))}
    </Section>
  );
}
