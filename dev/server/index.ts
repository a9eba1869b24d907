/** Serves the preview's pages, seeds test logins and stores the fake MediaStore's files. */
import { readdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import {
  DEV_HOST,
  DEV_PORTS,
  DEV_SERVER_URL,
  PREVIEW_BUNDLE_URL,
} from '../addresses';
import type { AccountRequest, StackInfo } from '../devServerClient';
import { handleMediaRequest } from './mediaRoutes';
import { seedAccount } from './seedAccount';
import { TEST_LOGINS } from './testLogins';

const FONT_DIRECTORY = 'src/assets/fonts';
const CONTENT_TYPES: Record<string, string> = {
  '.html': 'text/html',
  '.css': 'text/css',
  '.ttf': 'font/ttf',
};

const staticFiles = new Map([
  ['/', 'dev/browser/frame.html'],
  ['/app', 'dev/browser/app.html'],
  ['/fonts.css', 'dev/browser/fonts.css'],
  ...readdirSync(FONT_DIRECTORY).map((name): [string, string] => [
    `/fonts/${name}`,
    path.join(FONT_DIRECTORY, name),
  ]),
]);

const stackInfo: StackInfo = {
  instanceId: process.env.STACK_INSTANCE_ID ?? '',
  logins: TEST_LOGINS.map(({ id, title, description }) => ({
    id,
    title,
    description,
  })),
};

async function routeRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { pathname } = new URL(request.url ?? '/', DEV_SERVER_URL);
  const filePath = staticFiles.get(pathname);
  if (filePath) {
    response.setHeader(
      'Content-Type',
      CONTENT_TYPES[path.extname(filePath)] ?? 'text/plain',
    );
    response.end(await readFile(filePath));
  } else if (pathname === '/bundle.js') {
    response.writeHead(302, { Location: PREVIEW_BUNDLE_URL }).end();
  } else if (pathname === '/api/stack') {
    response.end(JSON.stringify(stackInfo));
  } else if (pathname === '/api/accounts') {
    response.end(
      JSON.stringify(
        await seedAccount((await json(request)) as AccountRequest),
      ),
    );
  } else if (pathname.startsWith('/media/')) {
    await handleMediaRequest(request, response);
  } else {
    response.writeHead(404).end();
  }
}

createServer((request, response) => {
  routeRequest(request, response).catch(error => {
    response.statusCode = 500;
    response.end(String(error));
  });
}).listen(DEV_PORTS.devServer, DEV_HOST);
