import {fromByteArray, toByteArray} from 'base64-js';

const MEDIA_TYPE_BY_FIRST_BYTE: Record<number, string> = {
  0x25: 'application/pdf',
  0x3c: 'image/svg+xml',
  0x89: 'image/png',
  0xff: 'image/jpeg',
};

/** Data URIs stand in for a phone's `file://` URIs, temporary files included. */
export function encodeDataUri(bytes: Uint8Array): string {
  const mediaType =
    MEDIA_TYPE_BY_FIRST_BYTE[bytes[0] ?? 0] ?? 'application/octet-stream';
  return `data:${mediaType};base64,${fromByteArray(bytes)}`;
}

export function decodeDataUri(uri: string): Uint8Array {
  const prefix = /^data:[^,]*;base64,/.exec(uri)?.[0];
  if (!prefix) {
    throw new Error(`ENOENT: not a base64 data URI: ${uri.slice(0, 80)}`);
  }
  return toByteArray(uri.slice(prefix.length));
}
