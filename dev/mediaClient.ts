import { DEV_SERVER_URL } from './addresses';

export function getMediaUrl(objectKey: string): string {
  return `${DEV_SERVER_URL}/media/${objectKey}`;
}

export async function sendMediaRequest(
  method: 'PUT' | 'DELETE',
  objectKey: string,
  body?: Blob,
): Promise<void> {
  const response = await fetch(getMediaUrl(objectKey), { method, body });
  if (!response.ok) {
    throw new Error(`${method} ${objectKey} returned ${response.status}`);
  }
}
