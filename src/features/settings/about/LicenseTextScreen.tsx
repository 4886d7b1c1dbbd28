import { useTranslation } from 'react-i18next';
import type { LicenseNotice } from '../../../domain/LicenseNotice';
import { Column } from '../../../ui/Layout';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';

export function LicenseTextScreen({ notice }: { notice: LicenseNotice }) {
  const { t } = useTranslation('settings');
  const paragraphs = (notice.text || t('licenses.noText')).split(/\n\s*\n/);
  return (
    <Screen title={notice.name} subtitle={notice.licenseId}>
      <Column>
        {/* Licence files are wrapped at 80 columns, which is wider than a phone. */}
        {paragraphs.map((paragraph, index) => (
          <Text key={index} selectable variant="caption">
            {paragraph.trim().replace(/\s+/g, ' ')}
          </Text>
        ))}
      </Column>
    </Screen>
  );
}
