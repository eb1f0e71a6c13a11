import {
  appendFile,
  exists,
  read,
  readdir,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'base64-js';

// File contents cross to native code as base64, which is converted on the JavaScript
// thread. Each chunk is a separate native call, so input is handled between chunks.
const CHUNK_SIZE_BYTES = 64 * 1024;

const FILE_SCHEME = 'file://';

export function convertPathToUri(absolutePath: string): string {
  return (
    FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/')
  );
}

/** react-native-fs removes the `file://` prefix but does not percent-decode. */
export function convertUriToPath(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}

export async function readFileBytes(absolutePath: string): Promise<Uint8Array> {
  const {size} = await stat(absolutePath);
  const bytes = new Uint8Array(size);
  let offset = 0;
  while (offset < size) {
    const length = Math.min(CHUNK_SIZE_BYTES, size - offset);
    const chunk = toByteArray(
      await read(absolutePath, length, offset, 'base64'),
    );
    if (chunk.length === 0) {
      throw new Error(`${absolutePath} ended at byte ${offset} of ${size}`);
    }
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export async function writeFileBytes(
  absolutePath: string,
  bytes: Uint8Array,
): Promise<void> {
  await writeFile(absolutePath, '', 'base64');
  for (let offset = 0; offset < bytes.length; offset += CHUNK_SIZE_BYTES) {
    const chunk = bytes.subarray(offset, offset + CHUNK_SIZE_BYTES);
    await appendFile(absolutePath, fromByteArray(chunk), 'base64');
  }
}

export async function deleteIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

export async function listIfPresent(absolutePath: string): Promise<string[]> {
  return (await exists(absolutePath)) ? readdir(absolutePath) : [];
}
