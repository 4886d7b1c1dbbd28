import type { Party } from '../../domain/party';
import type { Company } from '../../domain/research/company';

export type ResearchRoute =
  | { name: 'researchSettings' }
  | { name: 'companyLookup'; onSelect?: (party: Party) => void }
  | { name: 'company'; company: Company }
  | { name: 'currencyConverter' };
