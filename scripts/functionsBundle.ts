import { copyFileSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { BuildOptions } from 'esbuild';
import functionsPackage from '../functions/package.json';
import { MODEL_PATH } from '../functions/src/clips/analysis/audio/network';

/**
 * Writes a package.json and the sound model to `outputDirectory`, and returns the
 * options that bundle `entryPath` into it. The core package is inlined, so that
 * the directory installs on its own.
 */
export function prepareFunctionsBundle(
  entryPath: string,
  outputDirectory: string,
): BuildOptions {
  const dependencies = Object.fromEntries(
    Object.entries(functionsPackage.dependencies).filter(
      ([name]) => name !== '@doorstep/core',
    ),
  );
  const manifest = {
    name: 'doorstep-functions',
    private: true,
    main: 'index.js',
    dependencies,
  };
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(
    path.join(outputDirectory, 'package.json'),
    JSON.stringify(manifest, null, 2),
  );
  copyFileSync(
    MODEL_PATH,
    path.join(outputDirectory, path.basename(MODEL_PATH)),
  );
  return {
    entryPoints: [entryPath],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    logLevel: 'warning',
  };
}
