import { namePeriod, periodOf } from '../../src/domain/periods';

test.each([
  ['thisMonth', '2028-02-10', '2028-02-01', '2028-02-29'],
  ['lastMonth', '2026-03-31', '2026-02-01', '2026-02-28'],
  ['lastMonth', '2027-01-01', '2026-12-01', '2026-12-31'],
])('%s on %s runs from %s to %s', (preset, today, from, to) => {
  expect(periodOf(preset, today)).toEqual({ from, to });
});

test('a filter left on over the turn of the month is called "Last month"', () => {
  expect(
    namePeriod({ from: '2027-01-01', to: '2027-01-31' }, '2027-02-01'),
  ).toBe('Last month');
});
