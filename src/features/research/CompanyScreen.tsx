import { useTranslation } from 'react-i18next';
import { SourceLinks } from '../../common/research/SourceLinks';
import { useCopyText } from '../../common/useCopyText';
import { useTask } from '../../common/useTask';
import { formatAddress, getAddressLines } from '../../domain/document/formatAddress';
import { type Company, formatUid, getRegisterUrl } from '../../domain/research/company';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/IconButton';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';

export function CompanyScreen({ company }: { company: Company }) {
  const { t } = useTranslation('research');
  const copyText = useCopyText();
  const { runTask } = useTask();
  const { party, uid, cantonCode, status, vatStatus } = company;

  function renderCopyButton(label: string, text: string) {
    return <IconButton icon="copy" label={label} onPress={() => runTask(() => copyText(text))} />;
  }

  return (
    <Screen title={t('sources.companies')}>
      {status === 'deleted' && <Banner tone="warning" text={t('company.deletedWarning')} />}
      <Section title={party.name}>
        <ListRow
          title={formatUid(uid)}
          subtitle={t('company.uid')}
          control={renderCopyButton(t('company.copyUid'), formatUid(uid))}
        />
        {party.town !== '' && (
          <ListRow
            title={`${formatAddress({ ...party, name: '' })} ${cantonCode}`}
            subtitle={t('company.seat')}
            control={renderCopyButton(t('company.copyAddress'), getAddressLines(party).join('\n'))}
          />
        )}
        <ListRow title={t(`company.statuses.${status}`)} subtitle={t('company.status')} />
        <ListRow title={t(`company.vatStatuses.${vatStatus}`)} subtitle={t('company.vat')} />
      </Section>
      <SourceLinks links={[{ title: t('company.openRegister'), url: getRegisterUrl(uid) }]} />
    </Screen>
  );
}
