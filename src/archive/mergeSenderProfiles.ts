import type { SenderProfile } from '../domain/party';

/**
 * Fills the empty fields of stored from imported. A letter written before the import stores only
 * the address, which must not discard the imported IBAN. Two addresses are never mixed.
 */
export function mergeSenderProfiles(stored: SenderProfile, imported: SenderProfile): SenderProfile {
  const { name, street, buildingNumber, postalCode, town } = stored;
  const hasStoredAddress = [name, street, buildingNumber, postalCode, town].some(Boolean);
  return {
    ...(hasStoredAddress ? stored : imported),
    email: stored.email || imported.email,
    phone: stored.phone || imported.phone,
    iban: stored.iban || imported.iban,
    vatNumber: stored.vatNumber || imported.vatNumber,
  };
}
