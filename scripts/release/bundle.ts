import { readFileSync, statSync } from 'node:fs';
import { APP_VARIABLE_NAMES } from './appEnvironment';
import { runCommand, runReactNative, type Environment } from './commands';

export const PLATFORMS = ['ios', 'android'] as const;

export type Platform = (typeof PLATFORMS)[number];

export const PLACEHOLDER_ENVIRONMENT: Environment = Object.fromEntries(
  APP_VARIABLE_NAMES.map(name => [name, `placeholder-${name}`]),
);

/** Overrides the values of a local .env file. */
export const BLANK_ENVIRONMENT: Environment = Object.fromEntries(
  APP_VARIABLE_NAMES.map(name => [name, '']),
);

const HERMESC_DIRECTORY =
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
const HERMESC_PATH = `node_modules/hermes-compiler/hermesc/${HERMESC_DIRECTORY}/hermesc`;

interface BundleOptions {
  entryPath: string;
  outputPath: string;
  platform: Platform;
  environment: Environment;
  isDevelopment?: boolean;
}

/** Uses the flags that Xcode and Gradle pass, and returns the paths of the bundled sources. */
export function buildBundle({
  entryPath,
  outputPath,
  platform,
  environment,
  isDevelopment = false,
}: BundleOptions): string[] {
  const sourceMapPath = `${outputPath}.map`;
  runReactNative(
    [
      'bundle',
      `--entry-file=${entryPath}`,
      `--platform=${platform}`,
      `--dev=${isDevelopment}`,
      `--minify=${!isDevelopment}`,
      '--max-workers=2',
      `--bundle-output=${outputPath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ],
    environment,
  );
  return JSON.parse(readFileSync(sourceMapPath, 'utf8')).sources;
}

/** Returns the size of the bytecode in bytes. */
export function compileBytecode(bundlePath: string): number {
  const bytecodePath = `${bundlePath}.hbc`;
  runCommand(HERMESC_PATH, [
    '-w',
    '-emit-binary',
    '-O',
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  return statSync(bytecodePath).size;
}
