// Runs src/api on the tree-shaken phone builds of Firestore, which otherwise only release bundles contain.
import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { setTimeout } from 'node:timers';
import { toLocalDate } from '@doorstep/core';
import { build } from 'esbuild';
import NodeXMLHttpRequest from 'xhr2';
import { seedAccount } from '../../dev/server/seedAccount';
import { isVendorModule, PHONE_RESOLUTION, treeShakeModule } from './treeShake';

const BUNDLE_PATH = path.resolve('build/tree-shake-test/releaseBackend.js');
const HEARTBEAT = { id: 'link-1', deviceName: 'Hallway' };

Object.assign(globalThis, {
  XMLHttpRequest: class extends NodeXMLHttpRequest {
    // WebChannel sends '' with a GET, about which xhr2 would log a warning.
    send(body) {
      super.send(body || undefined);
    }
  },
  // WebChannel's timeout for its closing request would keep the process alive.
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
});

let connectBackend;
let connection;
let uid;

beforeAll(async () => {
  const loadVendorModule = file =>
    isVendorModule(file.path)
      ? { contents: treeShakeModule(file.path) }
      : undefined;
  await build({
    ...PHONE_RESOLUTION,
    entryPoints: [path.join(__dirname, 'testing', 'releaseBackend.ts')],
    bundle: true,
    format: 'cjs',
    outfile: BUNDLE_PATH,
    plugins: [
      {
        name: 'vendor',
        setup: plugin => plugin.onLoad({ filter: /\.ts$/ }, loadVendorModule),
      },
    ],
  });
  ({ connectBackend } = require(BUNDLE_PATH));
});

beforeEach(async () => {
  const account = await seedAccount({
    loginId: 'newSubscriber',
    accountSuffix: randomUUID(),
    currentDate: toLocalDate(Date.now()),
  });
  uid = account.uid;
  connection = connectBackend(uid);
  await connection.backend.auth.signIn({ idToken: account.idToken });
});

afterEach(() => connection.closeClients());

it('reads back a write through the lite SDK', async () => {
  const { monitor } = connection.backend;
  await monitor.sendHeartbeat(uid, HEARTBEAT);
  expect(await monitor.readLink(uid, HEARTBEAT.id)).toMatchObject(HEARTBEAT);
});

it('runs a query through the lite SDK', async () => {
  expect(await connection.backend.sync.readChanges(uid, 'dogs', 0)).toEqual([]);
});

it('delivers a later write to a listener of the full SDK', async () => {
  const { monitor } = connection.backend;
  let unsubscribe;
  const receivedLinks = await new Promise(resolve => {
    unsubscribe = monitor.subscribeToLinks(uid, links =>
      links.length === 0
        ? monitor.sendHeartbeat(uid, HEARTBEAT)
        : resolve(links),
    );
  });
  unsubscribe();
  expect(receivedLinks).toMatchObject([HEARTBEAT]);
});
