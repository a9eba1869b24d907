import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import appPackage from '../../package.json';
import { PLATFORMS, type Platform } from './bundle';
import { runReactNative } from './commands';

const CODEGEN_DIRECTORIES: Record<Platform, string> = {
  ios: 'build/generated/ios/ReactCodegen',
  android: 'android/app/build/generated/source/codegen/jni',
};

interface CliConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

function hasNativeCode(packageName: string): boolean {
  return readdirSync(path.join('node_modules', packageName)).some(
    entryName => entryName === 'android' || entryName.endsWith('.podspec'),
  );
}

function listNativeDependencies(): string[] {
  return Object.keys(appPackage.dependencies).filter(
    packageName => packageName !== 'react-native' && hasNativeCode(packageName),
  );
}

function readCodegenName(packageName: string): string | undefined {
  const manifestPath = path.join('node_modules', packageName, 'package.json');
  return JSON.parse(readFileSync(manifestPath, 'utf8')).codegenConfig?.name;
}

/** Returns the number of linked libraries. */
export function checkAutolinking(): number {
  const config: CliConfig = JSON.parse(runReactNative(['config']));
  const packageNames = listNativeDependencies();
  for (const platform of PLATFORMS) {
    const unlinkedNames = packageNames.filter(
      name => !config.dependencies[name]?.platforms[platform],
    );
    if (unlinkedNames.length > 0) {
      throw new Error(
        `autolinking for ${platform} omits ${unlinkedNames.join(', ')}`,
      );
    }
  }
  return packageNames.length;
}

/** Returns the number of libraries that have a codegen specification. */
export function checkCodegen(outputDirectory: string): number {
  runReactNative([
    'codegen',
    '--platform=all',
    `--outputPath=${outputDirectory}`,
  ]);
  const codegenNames = listNativeDependencies().flatMap(
    packageName => readCodegenName(packageName) ?? [],
  );
  for (const platform of PLATFORMS) {
    const outputPaths = readdirSync(
      path.join(outputDirectory, CODEGEN_DIRECTORIES[platform]),
      { encoding: 'utf8', recursive: true },
    );
    const missingNames = codegenNames.filter(
      name => !outputPaths.some(outputPath => outputPath.includes(name)),
    );
    if (missingNames.length > 0) {
      throw new Error(
        `codegen for ${platform} has no output for ${missingNames.join(', ')}`,
      );
    }
  }
  return codegenNames.length;
}
