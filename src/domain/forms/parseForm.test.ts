import fc from 'fast-check';
import { defineForm, type Field } from './FormDefinition';
import { createInputs } from './formInputs';
import { parseForm } from './parseForm';

const label = 'Label';

const form = defineForm({
  fields: {
    hasDeposit: { kind: 'boolean', label },
    deposit: { kind: 'money', label, when: { hasDeposit: true } },
    tenant: { kind: 'party', role: 'recipient', label, isOptional: true },
    payments: {
      kind: 'group',
      label,
      itemLabel: label,
      addLabel: label,
      isOptional: true,
      fields: { date: { kind: 'date', label } },
    },
  },
  checkValues: ({ deposit = 0 }) =>
    deposit > 10_000 ? [{ path: 'deposit', severity: 'warning', message: 'High' }] : [],
});

function parseField(field: Field, input: unknown) {
  return parseForm({ fields: { field } }, { field: input });
}

test.each<[Field, string, unknown]>([
  [{ kind: 'date', label }, '8.1.27', '2027-01-08'],
  [{ kind: 'date', label, isBirthDate: true }, '14.3.61', '1961-03-14'],
  [{ kind: 'date', label, isBirthDate: true }, '14.3.2005', '2005-03-14'],
  [{ kind: 'money', label }, 'Fr. 20.–', 2000],
  [{ kind: 'number', label, maxDecimalCount: 2 }, '1,25 %', 1.25],
  [{ kind: 'iban', label }, 'IBAN ch93 0076 2011 6238 5295 7', 'CH9300762011623852957'],
  [{ kind: 'text', label }, ' Zu\u0308rich ', 'Zürich'],
])('parses %j from "%s"', (field, input, expected) => {
  expect(parseField(field, input).values).toEqual({ field: expected });
});

test.each<[string, Field, unknown]>([
  ['required', { kind: 'text', label }, '  '],
  ['tooLong', { kind: 'text', label, maxLength: 2 }, 'abc'],
  ['invalidDate', { kind: 'date', label }, '30.2.27'],
  ['ambiguousYear', { kind: 'date', label, isBirthDate: true }, '2.6.38'],
  ['notInteger', { kind: 'number', label }, '1.5'],
  ['notInteger', { kind: 'number', label }, '1.000'],
  ['tooLarge', { kind: 'number', label, max: 3 }, '4'],
  ['tooSmall', { kind: 'money', label }, '-5'],
  ['invalidIban', { kind: 'iban', label }, 'CH00 1234'],
  ['choiceRequired', { kind: 'select', label, options: { first: label } }, 'second'],
  [
    'invalidPostalCode',
    { kind: 'party', label, role: 'sender' },
    { name: 'A', postalCode: '80', town: 'B' },
  ],
])('reports %s for %j', (code, field, input) => {
  expect(parseField(field, input)).toMatchObject({ values: null, issues: [{ code }] });
});

test('an IBAN field with allowsInvalid only warns', () => {
  expect(parseField({ kind: 'iban', label, allowsInvalid: true }, 'CH00 1234')).toMatchObject({
    values: { field: 'CH00 1234' },
    issues: [{ severity: 'warning' }],
  });
});

test('a hidden field has no value, whatever it holds', () => {
  expect(parseForm(form, { deposit: '500' }).values).toHaveProperty('deposit', undefined);
});

test('a cross-field warning does not block the values', () => {
  expect(parseForm(form, { hasDeposit: true, deposit: '500' })).toMatchObject({
    values: { deposit: 50_000 },
    issues: [{ message: 'High' }],
  });
});

test('an error in a group names the item', () => {
  expect(parseForm(form, { payments: [{ date: '1.1.27' }, { date: '' }] }).issues).toMatchObject([
    { path: 'payments.1.date' },
  ]);
});

test('any stored JSON gives either values or an error', () => {
  const storedInputs = fc.dictionary(fc.constantFrom(...Object.keys(form.fields)), fc.jsonValue());
  fc.assert(
    fc.property(storedInputs, inputs => {
      const { values, issues } = parseForm(
        form,
        createInputs(form.fields, { today: '2027-01-08' }, inputs),
      );
      expect(values === null).toBe(issues.some(issue => issue.severity === 'error'));
    }),
  );
});
