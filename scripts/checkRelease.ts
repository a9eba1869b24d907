import assert from 'node:assert';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import {
  BLANK_ENVIRONMENT,
  buildBundle,
  compileBytecode,
  PLACEHOLDER_ENVIRONMENT,
  type Platform,
} from './release/bundle';
import {
  assertIosBytecodeSize,
  assertOnlyProductionSources,
  assertSingleFirebaseApp,
  formatMegabytes,
} from './release/bundleRules';
import { checkAutolinking, checkCodegen } from './release/nativeModules';

const OUTPUT_DIRECTORY = path.resolve('build/release-check');

function checkMissingConfiguration(): void {
  assert.throws(
    () =>
      buildBundle({
        entryPath: 'src/platform/configuration/appConfiguration.ts',
        outputPath: path.join(OUTPUT_DIRECTORY, 'unconfigured.bundle'),
        platform: 'ios',
        environment: BLANK_ENVIRONMENT,
      }),
    /The app configuration is missing/,
  );
}

/** Returns the size of the bytecode in bytes. */
function checkReleaseBundle(platform: Platform): number {
  const outputPath = path.join(OUTPUT_DIRECTORY, `${platform}.bundle`);
  const sourcePaths = buildBundle({
    entryPath: 'index.js',
    outputPath,
    platform,
    environment: PLACEHOLDER_ENVIRONMENT,
  }).map(sourcePath => path.relative('.', sourcePath));
  assertOnlyProductionSources(sourcePaths);
  assertSingleFirebaseApp(sourcePaths);

  const bundleText = readFileSync(outputPath, 'utf8');
  for (const [name, value] of Object.entries(PLACEHOLDER_ENVIRONMENT)) {
    assert(bundleText.includes(value), `${outputPath} does not inline ${name}`);
  }
  return compileBytecode(outputPath);
}

function checkDevelopmentBundle(): void {
  buildBundle({
    entryPath: 'dev/phone/index.ts',
    outputPath: path.join(OUTPUT_DIRECTORY, 'development.bundle'),
    platform: 'android',
    environment: BLANK_ENVIRONMENT,
    isDevelopment: true,
  });
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
mkdirSync(OUTPUT_DIRECTORY, { recursive: true });

console.log(`Autolinking: ${checkAutolinking()} libraries`);
console.log(`Codegen: ${checkCodegen(OUTPUT_DIRECTORY)} libraries`);

checkMissingConfiguration();
console.log('Missing configuration: fails the build');

checkDevelopmentBundle();
console.log('Phone dev entry: bundles');

const iosByteCount = checkReleaseBundle('ios');
console.log(`iOS bytecode: ${formatMegabytes(iosByteCount)}`);
assertIosBytecodeSize(iosByteCount);

const androidByteCount = checkReleaseBundle('android');
console.log(`Android bytecode: ${formatMegabytes(androidByteCount)}`);
