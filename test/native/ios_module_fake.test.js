import fs from 'node:fs';
import path from 'node:path';
import {createIosDevice} from '../fakes/native/ios_device';

const MODULE_PATH = path.join(__dirname, '../../ios/Deckle/LibraryDirectory.m');
const EXPORTED_METHOD_PATTERN = /RCT_EXPORT_METHOD\((\w+)([^{]*)/g;
// Each method also takes `resolve` and `reject`.
const PROMISE_PARAMETER_COUNT = 2;
// Inherited from RCTEventEmitter.
const EMITTER_METHOD_NAMES = ['addListener', 'removeListeners'];

it('has the methods and parameter counts of the Objective-C module', () => {
  const source = fs.readFileSync(MODULE_PATH, 'utf8');
  const nativeMethods = [...source.matchAll(EXPORTED_METHOD_PATTERN)].map(
    ([, name, signature]) => [
      name,
      signature.match(/:/g).length - PROMISE_PARAMETER_COUNT,
    ],
  );
  const fakeMethods = Object.entries(createIosDevice().nativeModule)
    .filter(([name]) => !EMITTER_METHOD_NAMES.includes(name))
    .map(([name, method]) => [name, method.length]);

  expect(fakeMethods.sort()).toEqual(nativeMethods.sort());
});
