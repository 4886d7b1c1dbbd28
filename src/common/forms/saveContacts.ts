import { getSenderProfile, saveRecipient, saveSenderProfile } from '../../database/contacts';
import type { UnknownValues } from '../../domain/forms/condition';
import type { Fields, TypedField } from '../../domain/forms/FormDefinition';
import { readParty, readText } from '../../domain/forms/formInputs';
import { parseTypedInput } from '../../domain/forms/parseTypedInput';
import { EMPTY_PARTY } from '../../domain/party';
import type { Services } from '../../services/Services';

/** Remembers the recipients in values and fills gaps in the sender profile, overwriting nothing. */
export async function saveContacts(
  services: Services,
  fields: Fields,
  values: UnknownValues,
): Promise<void> {
  const storedProfile = await getSenderProfile(services.database);
  let profile = storedProfile;
  for (const [key, field] of Object.entries(fields)) {
    const value = values[key];
    if (value === undefined) continue;
    if (field.kind === 'party') {
      if (field.role === 'recipient') await saveRecipient(services, readParty(value));
      else if (profile.name === '') profile = { ...profile, ...readParty(value) };
    } else if ('profileKey' in field && field.profileKey && !(field.profileKey in EMPTY_PARTY)) {
      if (isValidInput(field, readText(value)) && profile[field.profileKey] === '')
        profile = { ...profile, [field.profileKey]: value };
    }
  }
  if (profile !== storedProfile) await saveSenderProfile(services.database, profile);
}

/** A mistyped IBAN or VAT number only raises a warning, and must not prefill later documents. */
function isValidInput(field: TypedField, text: string): boolean {
  return 'value' in parseTypedInput(field, text) && field.getWarning?.(text) === undefined;
}
