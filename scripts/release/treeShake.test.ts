import path from 'node:path';
import { isVendorModule, treeShakeModule } from './treeShake';

it.each([
  ['src/vendor/firestore.ts', true],
  ['src/api/syncApi.ts', false],
  ['node_modules/library/src/vendor/index.js', false],
])('classifies %s as a vendor module: %s', (filePath, expected) => {
  expect(isVendorModule(path.resolve(filePath))).toBe(expected);
});

it('keeps @firebase/app as the only import of the Firestore module', () => {
  const code = treeShakeModule('src/vendor/firestore.ts');
  const specifiers = code.match(/(?<=^import .* from ")[^"]+/gm);
  expect(new Set(specifiers)).toEqual(new Set(['@firebase/app']));
});
