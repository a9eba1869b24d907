import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream, statSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import type { IncomingMessage, ServerResponse } from 'node:http';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { DEV_SERVER_URL } from '../addresses';
import {
  getObjectPath,
  isValidObjectKey,
} from '../functions/directoryClipStorage';

/** Renames the file once it is complete, so that no reader sees a partial object. */
async function storeObject(
  request: IncomingMessage,
  objectPath: string,
): Promise<void> {
  const partialPath = `${objectPath}.${randomUUID()}`;
  await mkdir(path.dirname(objectPath), { recursive: true });
  try {
    await pipeline(request, createWriteStream(partialPath));
    await rename(partialPath, objectPath);
  } finally {
    await rm(partialPath, { force: true });
  }
}

/** Honors a byte range, without which players cannot seek. */
async function sendObject(
  request: IncomingMessage,
  response: ServerResponse,
  objectPath: string,
): Promise<void> {
  const stats = statSync(objectPath, { throwIfNoEntry: false });
  if (!stats?.isFile()) {
    response.writeHead(404).end();
    return;
  }
  const range = /^bytes=(\d+)-(\d+)?$/.exec(request.headers.range ?? '');
  const start = Number(range?.[1] ?? 0);
  const end = Math.min(Number(range?.[2] ?? Infinity), stats.size - 1);
  if (start > end) {
    response.writeHead(416).end();
    return;
  }
  response.writeHead(range ? 206 : 200, {
    'Accept-Ranges': 'bytes',
    'Content-Type': 'video/mp4',
    'Content-Length': end - start + 1,
    ...(range && { 'Content-Range': `bytes ${start}-${end}/${stats.size}` }),
  });
  await pipeline(createReadStream(objectPath, { start, end }), response);
}

/** Serves PUT, DELETE and GET of `/media/OBJECT_KEY`. */
export async function handleMediaRequest(
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { pathname } = new URL(request.url ?? '/', DEV_SERVER_URL);
  const objectKey = pathname.slice('/media/'.length);
  if (!isValidObjectKey(objectKey)) {
    response.writeHead(400).end();
  } else if (request.method === 'PUT') {
    await storeObject(request, getObjectPath(objectKey));
    response.writeHead(204).end();
  } else if (request.method === 'DELETE') {
    await rm(getObjectPath(objectKey), { force: true });
    response.writeHead(204).end();
  } else {
    await sendObject(request, response, getObjectPath(objectKey));
  }
}
