import {getPollInterval} from '../../../src/stores/browsing/rescans';

it.each([
  [100, 10000],
  [2000, 40000],
  [30000, 300000],
])(
  'maps a listing duration of %d ms to a poll interval of %d ms',
  (duration, expectedInterval) => {
    expect(getPollInterval(duration)).toBe(expectedInterval);
  },
);
