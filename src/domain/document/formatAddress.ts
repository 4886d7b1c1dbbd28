import type { Party } from '../party';

/** Returns the postal address of party. Only a foreign address names its country. */
export function getAddressLines(party: Party): string[] {
  const { name, street, buildingNumber, postalCode, town, countryCode } = party;
  const countryPrefix = countryCode === 'CH' ? '' : `${countryCode}-`;
  const lines = [name, `${street} ${buildingNumber}`, `${countryPrefix}${postalCode} ${town}`];
  return lines.map(line => line.trim()).filter(Boolean);
}

export function formatAddress(party: Party): string {
  return getAddressLines(party).join(', ');
}
