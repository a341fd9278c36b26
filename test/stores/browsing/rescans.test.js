import {getPollInterval} from '../../../src/stores/browsing/rescans';

it.each([
  [100, 10000],
  [2000, 40000],
  [30000, 300000],
])('waits after a listing of %d ms for %d ms', (duration, expectedInterval) => {
  expect(getPollInterval(duration)).toBe(expectedInterval);
});
