import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { isPortInUse } from './ports';
import { DATA_DIRECTORY, spawnServer, STOP_TIMEOUT_MS } from './serverProcess';

const SERVER_NAME = 'fake-server';
const LOG_PATH = path.join(DATA_DIRECTORY, `${SERVER_NAME}.log`);
const PORT_RELEASE_TIMEOUT_MS = 5_000;

beforeAll(() => {
  mkdirSync(DATA_DIRECTORY, { recursive: true });
});
afterAll(() => rmSync(LOG_PATH, { force: true }));

function readLog() {
  return readFileSync(LOG_PATH, 'utf8');
}

async function startFakeServer(mode) {
  const server = spawnServer({
    name: SERVER_NAME,
    command: process.execPath,
    args: [path.join(__dirname, 'testing', 'fakeServer.js'), mode],
    ports: [],
    readyText: 'listening',
  });
  await server.waitUntilReady();
  return { ...server, workerPort: Number(/\d+/.exec(readLog())[0]) };
}

/** SIGKILL is asynchronous, so this polls until `PORT_RELEASE_TIMEOUT_MS`. */
async function isPortReleased(port) {
  const deadline = Date.now() + PORT_RELEASE_TIMEOUT_MS;
  while (await isPortInUse(port)) {
    if (Date.now() > deadline) {
      return false;
    }
    await sleep(20);
  }
  return true;
}

it('leaves a worker running while its server shuts down', async () => {
  const { stopProcess } = await startFakeServer('graceful');
  await stopProcess();
  expect(readLog()).toContain('the worker responded after SIGINT');
});

it('kills a worker that outlives its server', async () => {
  const { stopProcess, workerPort } = await startFakeServer('graceful');
  await stopProcess();
  expect(await isPortReleased(workerPort)).toBe(true);
});

it('kills the detached worker of a hung server at the timeout', async () => {
  const { stopProcess, workerPort } = await startFakeServer('hung');
  jest.useFakeTimers();
  const stopping = stopProcess();
  jest.advanceTimersByTime(STOP_TIMEOUT_MS);
  jest.useRealTimers();
  await stopping;
  expect(await isPortReleased(workerPort)).toBe(true);
});
