import { spawnSync } from 'node:child_process';

/** macOS reports EPERM for a group whose members have all exited. */
const EMPTY_GROUP_ERROR_CODES = ['ESRCH', 'EPERM'];

/** Does nothing when no process is in the group `groupId`. */
export function killProcessGroup(groupId: number): void {
  try {
    process.kill(-groupId, 'SIGKILL');
  } catch (error) {
    if (!EMPTY_GROUP_ERROR_CODES.includes(Object(error).code)) {
      throw error;
    }
  }
}

function listDescendantPids(pid: number): number[] {
  const { stdout } = spawnSync('pgrep', ['-P', String(pid)], {
    encoding: 'utf8',
  });
  // `stdout` is null on a system without pgrep.
  const childPids = stdout?.match(/\d+/g)?.map(Number) ?? [];
  return [...childPids, ...childPids.flatMap(listDescendantPids)];
}

/** Kills the group that `pid` leads, and each group that one of its descendants leads. */
export function killProcessTree(pid: number): void {
  [pid, ...listDescendantPids(pid)].forEach(killProcessGroup);
}
