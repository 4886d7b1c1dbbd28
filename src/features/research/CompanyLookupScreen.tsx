import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useResearchConsent } from '../../common/research/useResearchConsent';
import { useTask } from '../../common/useTask';
import type { Party } from '../../domain/party';
import { type Company, formatUid, parseCompanyInput } from '../../domain/research/company';
import { useNavigation } from '../../navigation/useNavigation';
import type { ResearchResult } from '../../research/ResearchResult';
import { fetchCompanies, MAX_COMPANY_COUNT } from '../../research/sources/fetchCompanies';
import { useServices, useSetting } from '../../services/useServices';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs/useDialogs';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { LoadingIndicator } from '../../ui/Progress';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Section } from '../../ui/Section';
import { FailureBanner } from './FailureBanner';

type Outcome = ResearchResult<Company[]> | 'not-started' | 'name-too-short' | 'invalid-uid';

export function CompanyLookupScreen({ onSelect }: { onSelect?: (party: Party) => void }) {
  const { t } = useTranslation(['research', 'common']);
  const { researchClient } = useServices();
  const language = useSetting('uiLanguage');
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const requestConsent = useResearchConsent();
  const { runTask, cancelTask, isRunning } = useTask();
  const [input, setInput] = useState('');
  const [outcome, setOutcome] = useState<Outcome>('not-started');

  async function searchRegister() {
    cancelTask();
    const query = parseCompanyInput(input);
    if (query === null) return setOutcome('name-too-short');
    if (query.kind === 'invalid-uid') return setOutcome('invalid-uid');
    Keyboard.dismiss();
    await runTask(async signal => {
      if (!(await requestConsent())) return;
      const result = await fetchCompanies({ researchClient, language, signal }, query);
      if (!signal.aborted) setOutcome(result);
    });
  }

  async function selectCompany(company: Company) {
    if (!onSelect) return navigation.openRoute({ name: 'company', company });
    const isAccepted =
      company.status !== 'deleted' ||
      (await dialogs.confirmAction({
        title: company.party.name,
        message: t('company.deletedWarning'),
        confirmLabel: t('company.useAnyway'),
      }));
    if (!isAccepted) return;
    onSelect(company.party);
    navigation.goBack();
  }

  return (
    <Screen
      title={t('company.title')}
      toolbar={
        <SearchField
          label={t('company.field')}
          value={input}
          onChangeText={setInput}
          onSubmit={searchRegister}
        />
      }
      footer={
        isRunning ? (
          <Button variant="secondary" label={t('common:stop')} onPress={cancelTask} />
        ) : (
          <Button label={t('company.search')} onPress={searchRegister} />
        )
      }
    >
      {isRunning ? (
        <LoadingIndicator />
      ) : (
        <OutcomeView outcome={outcome} onSelect={selectCompany} />
      )}
    </Screen>
  );
}

function OutcomeView({
  outcome,
  onSelect,
}: {
  outcome: Outcome;
  onSelect: (company: Company) => void;
}) {
  const { t } = useTranslation('research');
  if (outcome === 'not-started') {
    return (
      <EmptyState icon="building-2" title={t('company.introTitle')} text={t('company.introText')} />
    );
  }
  if (outcome === 'name-too-short') return <Banner tone="error" text={t('company.nameTooShort')} />;
  if (outcome === 'invalid-uid') return <Banner tone="error" text={t('notes.invalid-uid')} />;
  if (!outcome.isOk && outcome.code === 'not-found') {
    return (
      <EmptyState icon="search" title={t('company.emptyTitle')} text={t('company.emptyText')} />
    );
  }
  if (!outcome.isOk) return <FailureBanner code={outcome.code} />;
  return (
    <>
      <Section title={t('sources.companies')}>
        {outcome.value.map((company, index) => (
          <ListRow
            // A company with two seats has two records with the same UID.
            key={index}
            title={company.party.name}
            subtitle={`${company.party.town} ${company.cantonCode} · ${t(`company.statuses.${company.status}`)}\n${formatUid(company.uid)}`}
            onPress={() => onSelect(company)}
          />
        ))}
      </Section>
      {outcome.value.length >= MAX_COMPANY_COUNT && <Banner text={t('company.moreResults')} />}
    </>
  );
}
