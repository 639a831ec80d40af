import { expect, test } from 'vitest';
import { createActiveEmployment, EMPLOYER, payAmount } from '../../../test/fixtures/ledgerFixtures';
import { applyDueClosures, summarizeAccount } from '..';

const indebted = payAmount(
  createActiveEmployment({ '2026-12-14': 1_000_000, '2026-12-17': 1_000_000 }),
  790_000,
);

test('closes each due half-month separately, oldest first', () => {
  const { closures, employment } = applyDueClosures(indebted, EMPLOYER, '2026-12-30');
  expect(closures).toMatchObject([
    {
      period_end: '2026-12-15',
      pay_date: '2026-12-25',
      requested_withholding_kopecks: 500_000,
      carry_over_kopecks: 300_000,
    },
    {
      period_end: '2026-12-31',
      pay_date: '2026-12-30',
      requested_withholding_kopecks: 300_000,
      carry_over_kopecks: 0,
    },
  ]);
  expect(employment).toMatchObject({ period_start: '2027-01-01', period_end: '2027-01-15' });
  expect(applyDueClosures(employment, EMPLOYER, '2026-12-30').closures).toEqual([]);
});

test.each([
  ['Asia/Vladivostok', '2026-12-24T13:59:59Z', 0],
  ['Asia/Vladivostok', '2026-12-24T14:00:00Z', 1],
  ['Europe/Kaliningrad', '2026-12-24T21:59:59Z', 0],
  ['Europe/Kaliningrad', '2026-12-24T22:00:00Z', 1],
])('in %s at %s the due closure count is %i', (time_zone, now, expectedCount) => {
  const summary = summarizeAccount(indebted, { ...EMPLOYER, time_zone }, new Date(now));
  expect(summary.closures).toHaveLength(expectedCount);
});

test('an ended employment closes once, and closes again after a rehire', () => {
  const ended = applyDueClosures({ ...indebted, status: 'ended' }, EMPLOYER, '2027-01-20');
  expect(ended.closures).toMatchObject([
    { is_final: true, requested_withholding_kopecks: 800_000 },
  ]);
  const rehired = applyDueClosures(
    { ...ended.employment, status: 'active' },
    EMPLOYER,
    '2027-01-20',
  );
  expect(rehired.closures).toMatchObject([{ is_final: false, period_end: '2026-12-31' }]);
});
