import { execFileSync } from 'node:child_process';

export type Environment = Record<string, string>;

/** Returns stdout. A failure throws an error that includes stderr. */
export function runCommand(
  command: string,
  args: string[],
  environment: Environment = {},
): string {
  return execFileSync(command, args, {
    encoding: 'utf8',
    env: { ...process.env, ...environment },
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

export function runReactNative(
  args: string[],
  environment?: Environment,
): string {
  return runCommand('node_modules/.bin/react-native', args, environment);
}
