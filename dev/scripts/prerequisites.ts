import { spawnSync } from 'node:child_process';

const MIN_NODE_VERSION = '20.19.4';

const REQUIRED_PROGRAMS = [
  {
    command: 'java',
    versionFlag: '-version',
    installHint: 'Install a JDK, version 17 or later.',
  },
  {
    command: 'firebase',
    versionFlag: '--version',
    installHint: 'Run: npm install --global firebase-tools@14',
  },
  {
    command: 'ffmpeg',
    versionFlag: '-version',
    installHint: 'Install ffmpeg 4.4 or later.',
  },
];

export function assertPrerequisites(): void {
  const nodeVersion = process.versions.node;
  if (
    nodeVersion.localeCompare(MIN_NODE_VERSION, 'en', { numeric: true }) < 0
  ) {
    throw new Error(
      `Node.js must be ${MIN_NODE_VERSION} or later, found ${nodeVersion}.`,
    );
  }
  for (const { command, versionFlag, installHint } of REQUIRED_PROGRAMS) {
    if (spawnSync(command, [versionFlag], { stdio: 'ignore' }).status !== 0) {
      throw new Error(`${command} was not found on PATH. ${installHint}`);
    }
  }
}
