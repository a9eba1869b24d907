/**
 * Usage: withStack.ts [--no-preview] COMMAND [ARGUMENT…]
 * Runs COMMAND against the running dev stack, or against one started for it.
 */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fetchStackInfo } from '../devServerClient';
import { DEV_SERVER, EMULATORS, PREVIEW_METRO } from './servers';
import { runWithStack } from './stack';

const needsPreview = process.argv[2] !== '--no-preview';
const [command = '', ...args] = process.argv.slice(needsPreview ? 2 : 3);

async function runCommand(): Promise<number> {
  const [exitCode] = await once(
    spawn(command, args, { stdio: 'inherit' }),
    'exit',
  );
  return exitCode ?? 1;
}

fetchStackInfo().then(
  async () => process.exit(await runCommand()),
  () =>
    runWithStack(
      [EMULATORS, DEV_SERVER, ...(needsPreview ? [PREVIEW_METRO] : [])],
      runCommand,
    ),
);
