import type { Fields } from '../../domain/forms/FormDefinition';
import { listDependentPaths } from './listDependentPaths';

const FIELDS = {
  recipient: { kind: 'party', role: 'recipient', label: 'Recipient' },
  sender: { kind: 'party', role: 'sender', label: 'Sender' },
  signingPlace: { kind: 'text', profileKey: 'town', label: 'Place' },
} satisfies Fields;

test("the place of signing depends on the sender's town while the two are equal", () => {
  const inputs = { sender: { town: 'Ber' }, signingPlace: 'Ber' };
  expect(listDependentPaths(FIELDS, inputs, 'sender.town')).toEqual(['signingPlace']);
});

test("a place of signing that differs from the sender's town is independent", () => {
  const inputs = { sender: { town: 'Bern' }, signingPlace: 'Thun' };
  expect(listDependentPaths(FIELDS, inputs, 'sender.town')).toEqual([]);
});

test("no field depends on the recipient's town", () => {
  const inputs = { recipient: { town: '' }, signingPlace: '' };
  expect(listDependentPaths(FIELDS, inputs, 'recipient.town')).toEqual([]);
});
