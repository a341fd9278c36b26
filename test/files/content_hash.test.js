import {
  getContentHash,
  getContentHashInSlices,
} from '../../src/files/content_hash';

const LONG_SIZE = 300000;

it('is the length and the CRC-32 of short content', () => {
  expect(getContentHash(Buffer.from('123456789'))).toBe('9-cbf43926');
});

it.each([0, 131071, 131072, LONG_SIZE - 1])(
  'changes with byte %i of long content',
  index => {
    const bytes = new Uint8Array(LONG_SIZE);
    bytes[index] = 1;

    expect(getContentHash(bytes)).not.toBe(
      getContentHash(new Uint8Array(LONG_SIZE)),
    );
  },
);

it('is the same when it is also requested between its slices', async () => {
  const bytes = new Uint8Array(LONG_SIZE);

  const hash = await getContentHashInSlices(bytes, () => getContentHash(bytes));

  expect(hash).toBe(getContentHash(new Uint8Array(LONG_SIZE)));
});
