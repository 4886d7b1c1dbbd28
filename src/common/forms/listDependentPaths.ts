import { getIn } from 'formik';
import type { Fields, FormInputs } from '../../domain/forms/FormDefinition';

/**
 * Returns the fields that change together with the sender's address part at path, such as the
 * place of signing with the town. A field whose input differs from that part is independent.
 */
export function listDependentPaths(fields: Fields, inputs: FormInputs, path: string): string[] {
  const [partyName = '', addressKey] = path.split('.');
  const party = fields[partyName];
  if (party?.kind !== 'party' || party.role !== 'sender') return [];
  return Object.entries(fields)
    .filter(([, field]) => 'profileKey' in field && field.profileKey === addressKey)
    .map(([name]) => name)
    .filter(name => inputs[name] === getIn(inputs, path));
}
