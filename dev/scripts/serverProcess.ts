import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { openSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { isPortInUse } from './ports';
import { killProcessGroup, killProcessTree } from './processGroups';

export const DATA_DIRECTORY = '.dev-data';

const START_TIMEOUT_MS = 180_000;
export const STOP_TIMEOUT_MS = 10_000;
const POLL_INTERVAL_MS = 250;

export interface ServerDefinition {
  name: string;
  command: string;
  args: string[];
  ports: number[];
  environment?: Record<string, string>;
  /** Text that the log must contain before the server counts as ready. */
  readyText?: string;
}

export interface ServerProcess {
  waitUntilReady(): Promise<void>;
  /** Rejects when the server exits. */
  watchForExit(): Promise<never>;
  stopProcess(): Promise<void>;
}

export function spawnServer({
  name,
  command,
  args,
  ports,
  environment,
  readyText = '',
}: ServerDefinition): ServerProcess {
  const logPath = path.join(DATA_DIRECTORY, `${name}.log`);
  const logDescriptor = openSync(logPath, 'w');
  // In its own process group, the server gets one SIGINT from `stopProcess` and none from the terminal.
  const child = spawn(command, args, {
    detached: true,
    stdio: ['ignore', logDescriptor, logDescriptor],
    env: { ...process.env, ...environment },
  });
  const hasExited = (): boolean =>
    child.exitCode !== null || child.signalCode !== null;

  async function isReady(): Promise<boolean> {
    const portStates = await Promise.all(ports.map(isPortInUse));
    return (
      portStates.every(Boolean) &&
      readFileSync(logPath, 'utf8').includes(readyText)
    );
  }

  return {
    async waitUntilReady() {
      const deadline = Date.now() + START_TIMEOUT_MS;
      while (!(await isReady())) {
        if (hasExited() || Date.now() > deadline) {
          throw new Error(`${name} did not start. See ${logPath}.`);
        }
        await sleep(POLL_INTERVAL_MS);
      }
    },
    async watchForExit() {
      await once(child, 'exit');
      throw new Error(`${name} stopped. See ${logPath}.`);
    },
    async stopProcess() {
      const { pid } = child;
      if (pid === undefined || hasExited()) {
        return;
      }
      // The Firebase CLI starts the Firestore emulator in a separate process group.
      const killTimer = setTimeout(() => killProcessTree(pid), STOP_TIMEOUT_MS);
      // Not sent to the group: SIGINT kills a function worker that is still
      // starting, and the Firebase CLI then waits 60 s for its request.
      child.kill('SIGINT');
      await once(child, 'exit');
      clearTimeout(killTimer);
      killProcessGroup(pid);
    },
  };
}
