import fc from 'fast-check';
import {areBytesEqual} from '../../src/utils/bytes';

it('agrees with Buffer.equals for any lengths and byte offsets', () => {
  const bytesArbitrary = fc.uint8Array({minLength: 4, maxLength: 40});
  fc.assert(
    fc.property(
      bytesArbitrary,
      fc.nat(3),
      fc.nat(45),
      (bytes, byteOffset, changedIndex) => {
        const firstBytes = bytes.subarray(byteOffset);
        const secondBytes = firstBytes.map((byte, index) =>
          index === changedIndex ? byte + 1 : byte,
        );

        expect(areBytesEqual(firstBytes, secondBytes)).toBe(
          Buffer.from(firstBytes).equals(secondBytes),
        );
      },
    ),
    {seed: 1, numRuns: 500},
  );
});
