import type { Party } from '../../domain/party';

export type ResearchRoute =
  | { name: 'researchSettings' }
  | { name: 'companyLookup'; onSelect?: (party: Party) => void }
  | { name: 'currencyConverter' };
