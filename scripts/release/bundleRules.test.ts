import {
  assertIosBytecodeSize,
  assertOnlyProductionSources,
  assertSingleFirebaseApp,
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

describe('assertIosBytecodeSize', () => {
  it('accepts 5.0 MB', () => {
    expect(() => assertIosBytecodeSize(5_000_000)).not.toThrow();
  });

  it('rejects one byte more', () => {
    expect(() => assertIosBytecodeSize(5_000_001)).toThrow('5000001');
  });
});
