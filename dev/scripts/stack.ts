import { mkdirSync, rmSync } from 'node:fs';
import { context, type BuildContext } from 'esbuild';
import { prepareFunctionsBundle } from '../../scripts/functionsBundle';
import { PREVIEW_BUNDLE_URL } from '../addresses';
import { isPortInUse } from './ports';
import { assertPrerequisites } from './prerequisites';
import {
  DATA_DIRECTORY,
  spawnServer,
  type ServerDefinition,
  type ServerProcess,
} from './serverProcess';
import { PREVIEW_METRO } from './servers';

const INTERRUPTED_EXIT_CODE = 130;

async function assertPortsAreFree(
  definitions: readonly ServerDefinition[],
): Promise<void> {
  for (const { name, ports } of definitions) {
    for (const port of ports) {
      if (await isPortInUse(port)) {
        throw new Error(
          `Port ${port} (${name}) is in use. Stop the program that holds it and try again.`,
        );
      }
    }
  }
}

async function buildPreviewBundle(): Promise<void> {
  const response = await fetch(PREVIEW_BUNDLE_URL);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`The preview did not build: ${body}`);
  }
}

/** Starts the servers, awaits `runTask`, stops them, and exits with the task's exit code. */
export async function runWithStack(
  definitions: readonly ServerDefinition[],
  runTask: () => Promise<number>,
): Promise<void> {
  let servers: ServerProcess[] = [];
  let functionsBuild: BuildContext | undefined;
  let isStopping = false;

  async function stopStack(exitCode: number): Promise<void> {
    if (!isStopping) {
      isStopping = true;
      await Promise.all(servers.map(server => server.stopProcess()));
      // An undisposed context can keep esbuild's process running after this one exits.
      await functionsBuild?.dispose();
      process.exit(exitCode);
    }
  }

  ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal =>
    process.on(signal, () => stopStack(INTERRUPTED_EXIT_CODE)),
  );

  try {
    await assertPortsAreFree(definitions);
    assertPrerequisites();
    console.log(
      `Starting ${definitions.map(({ name }) => name).join(', ')}. Logs are in ${DATA_DIRECTORY}/.`,
    );
    rmSync(DATA_DIRECTORY, { recursive: true, force: true });
    mkdirSync(DATA_DIRECTORY);

    functionsBuild = await context(
      prepareFunctionsBundle('dev/functions/index.ts', 'dev/functions/build'),
    );
    await functionsBuild.rebuild();
    await functionsBuild.watch();

    servers = definitions.map(spawnServer);
    await Promise.all(servers.map(server => server.waitUntilReady()));
    if (definitions.includes(PREVIEW_METRO)) {
      await buildPreviewBundle();
    }
    await stopStack(
      await Promise.race([
        runTask(),
        ...servers.map(server => server.watchForExit()),
      ]),
    );
  } catch (error) {
    if (!isStopping) {
      console.error(error instanceof Error ? error.message : error);
    }
    await stopStack(1);
  }
}
