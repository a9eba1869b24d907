import {
  assertOnlyProductionSources,
  assertSingleFirebaseApp,
  describeIosBytecodeSize,
} from './bundleRules';

describe('assertOnlyProductionSources', () => {
  it.each([
    'dev/fakes/fakeBilling.ts',
    'functions/src/index.ts',
    'src/testing/renderApp.tsx',
    'packages/core/src/testing/arbitraries.ts',
    'src/platform/wakeLock.test.ts',
  ])('rejects %s by name', sourcePath => {
    expect(() => assertOnlyProductionSources(['index.js', sourcePath])).toThrow(
      sourcePath,
    );
  });

  it.each(['src/services/device.ts', 'node_modules/library/testing/index.js'])(
    'accepts %s',
    sourcePath => {
      expect(() => assertOnlyProductionSources([sourcePath])).not.toThrow();
    },
  );
});

describe('assertSingleFirebaseApp', () => {
  const commonJsBuild = 'node_modules/@firebase/app/dist/index.cjs.js';
  const esModuleBuild = 'node_modules/@firebase/app/dist/esm/index.esm.js';

  it('accepts one build', () => {
    expect(() => assertSingleFirebaseApp([commonJsBuild])).not.toThrow();
  });

  it('rejects two builds', () => {
    expect(() =>
      assertSingleFirebaseApp([commonJsBuild, esModuleBuild]),
    ).toThrow(esModuleBuild);
  });
});

it.each([
  [5_000_000, 'met'],
  [5_000_001, 'MISSED'],
])('reports %i bytes of iOS bytecode as %s', (byteCount, verdict) => {
  expect(describeIosBytecodeSize(byteCount)).toBe(
    `5.00 MB, goal ≤ 5.00 MB: ${verdict}`,
  );
});
