// PLACEHOLDER
import type { IncomingMessage, ServerResponse } from 'node:http';

export async function handleMediaRequest(
  _request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  response.writeHead(404).end();
}
