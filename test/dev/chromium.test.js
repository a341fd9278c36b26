import {findChromium} from '../../dev/server/chromium';

it('prefers CHROMIUM_PATH', () => {
  expect(findChromium({CHROMIUM_PATH: __filename})).toBe(__filename);
});

it('names CHROMIUM_PATH when the executable is missing', () => {
  expect(() => findChromium({CHROMIUM_PATH: `${__filename}.missing`})).toThrow(
    'Install Chromium or Google Chrome, or set CHROMIUM_PATH',
  );
});
