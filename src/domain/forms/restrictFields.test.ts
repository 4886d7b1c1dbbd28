import { parseForm } from './parseForm';
import { restrictFields } from './restrictFields';

const fields = {
  isLease: { kind: 'boolean', label: 'Lease' },
  hasDeposit: { kind: 'boolean', label: 'Deposit' },
  ...restrictFields(
    { isLease: true },
    { deposit: { kind: 'money', label: 'Amount', when: { hasDeposit: true } } },
  ),
} as const;

test.each([
  { isLease: true, hasDeposit: true, isHidden: false },
  { isLease: true, hasDeposit: false, isHidden: true },
  { isLease: false, hasDeposit: true, isHidden: true },
])('shows a field only if both conditions hold: %j', ({ isHidden, ...inputs }) => {
  expect(parseForm({ fields }, inputs).hiddenPaths.has('deposit')).toBe(isHidden);
});
