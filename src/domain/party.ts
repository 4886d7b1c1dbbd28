import { z } from 'zod';

/** A person or company with a structured address, as letters and QR bills need it. */
export const partySchema = z.object({
  name: z.string(),
  street: z.string(),
  buildingNumber: z.string(),
  postalCode: z.string(),
  town: z.string(),
  /** ISO 3166-1 alpha-2. */
  countryCode: z.string(),
});

export type Party = z.infer<typeof partySchema>;

export const senderProfileSchema = partySchema.extend({
  email: z.string(),
  phone: z.string(),
  iban: z.string(),
  /** Empty when the sender is not VAT-registered. */
  vatNumber: z.string(),
});

export type SenderProfile = z.infer<typeof senderProfileSchema>;

export const EMPTY_PARTY: Party = {
  name: '',
  street: '',
  buildingNumber: '',
  postalCode: '',
  town: '',
  countryCode: 'CH',
};

export const EMPTY_SENDER_PROFILE: SenderProfile = {
  ...EMPTY_PARTY,
  email: '',
  phone: '',
  iban: '',
  vatNumber: '',
};
