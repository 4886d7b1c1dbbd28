import fc from 'fast-check';
import { createSegments, mergeGaps, OVERLAP_DURATION_SEC, removeOverlap } from './transcript';

const durations = fc.double({ min: 0, max: 30_000, noNaN: true });

test('segments cover the recording without a hole', () => {
  fc.assert(
    fc.property(durations, durationSec => {
      const segments = createSegments(durationSec);
      expect([0, ...segments.map(segment => segment.endSec)]).toEqual([
        ...segments.map(segment => segment.startSec),
        durationSec,
      ]);
    }),
  );
});

test('no segment with its overlap reaches one minute', () => {
  fc.assert(
    fc.property(durations, durationSec => {
      expect(
        createSegments(durationSec).filter(
          ({ startSec, endSec }) => endSec - startSec + OVERLAP_DURATION_SEC >= 60,
        ),
      ).toEqual([]);
    }),
  );
});

test('adjacent gaps are shown as one', () => {
  expect(mergeGaps(createSegments(120))).toEqual([{ startSec: 0, endSec: 120, text: '' }]);
});

test.each([
  ['removes repeated words', 'We meet on Monday.', 'on monday at the office', 'at the office'],
  [
    'tolerates a cut word at each edge',
    'we agree on the bud',
    'gree on the budget today',
    'budget today',
  ],
  ['keeps a single repeated word', 'He said no', 'no one agreed', 'no one agreed'],
  [
    'keeps a phrase that occurs earlier',
    'the rent is due in May',
    'the rent rises',
    'the rent rises',
  ],
])('removeOverlap %s', (_name, previousText, text, expectedText) => {
  expect(removeOverlap(previousText, text)).toBe(expectedText);
});
