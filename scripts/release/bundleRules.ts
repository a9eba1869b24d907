const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_IOS_BYTECODE_BYTES = 5 * BYTES_PER_MEGABYTE;

const DEVELOPMENT_PATH_PATTERN =
  /^(benchmarks|dev|e2e|functions|scripts)\/|\/testing\/|\.test\.tsx?$/;

export function formatMegabytes(byteCount: number): string {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

/** `sourcePaths` are relative to the repository. */
export function assertOnlyProductionSources(sourcePaths: string[]): void {
  const developmentPaths = sourcePaths.filter(
    sourcePath =>
      !sourcePath.startsWith('node_modules/') &&
      DEVELOPMENT_PATH_PATTERN.test(sourcePath),
  );
  if (developmentPaths.length > 0) {
    throw new Error(
      `a release bundle must not contain ${developmentPaths.join(', ')}`,
    );
  }
}

/** With both its CommonJS and ES module builds, Auth registers with one and the app reads the other. */
export function assertSingleFirebaseApp(sourcePaths: string[]): void {
  const buildPaths = sourcePaths.filter(sourcePath =>
    sourcePath.includes('node_modules/@firebase/app/'),
  );
  if (buildPaths.length !== 1) {
    throw new Error(
      `a bundle must contain one build of @firebase/app, found [${buildPaths.join(', ')}]`,
    );
  }
}

export function assertIosBytecodeSize(byteCount: number): void {
  if (byteCount > MAX_IOS_BYTECODE_BYTES) {
    throw new Error(
      `the iOS bytecode must be at most ${MAX_IOS_BYTECODE_BYTES} bytes, received ${byteCount}`,
    );
  }
}
