import type {UploadPart} from '@/shared/platform';
import type {SendRequest} from './httpClient';
import type {
  FileResponse,
  LocationPing,
  OutboxItem,
  OutboxResponse,
  PingResponse,
  Snapshot,
} from './types';

export type DriverApi = ReturnType<typeof createDriverApi>;

/** `sendRequest` must add the driver's access token. */
export function createDriverApi(sendRequest: SendRequest) {
  return {
    /** Resolves null when the snapshot still matches `etag`. */
    async getManifest(date: string, etag: string | null) {
      const response = await sendRequest<Snapshot>({
        url: '/manifest',
        params: {date},
        headers: etag === null ? {} : {'If-None-Match': etag},
        isRecognized: ({status, data}) =>
          status === 304 ||
          (typeof data?.revision === 'number' && Array.isArray(data.stops)),
      });
      const newEtag: string | undefined = response.headers.etag;
      return response.status === 304
        ? null
        : {snapshot: response.data, etag: newEtag ?? null};
    },

    async postOutbox(items: OutboxItem[]): Promise<OutboxResponse> {
      const response = await sendRequest<OutboxResponse>({
        method: 'POST',
        url: '/outbox',
        data: {items},
        isRecognized: ({data}) =>
          typeof data?.revision === 'number' &&
          data.results?.length === items.length,
      });
      return response.data;
    },

    async postFile(
      id: string,
      sha256: string,
      part: UploadPart,
    ): Promise<void> {
      const form = new FormData();
      form.append('id', id);
      form.append('sha256', sha256);
      // React Native's FormData also takes the URI form, which the DOM's types lack.
      form.append('file', part as Blob);
      await sendRequest<FileResponse>({
        method: 'POST',
        url: '/files',
        data: form,
        isRecognized: ({data}) => data?.id === id,
      });
    },

    async getFile(id: string, mediaTypes: readonly string[]) {
      const response = await sendRequest<ArrayBuffer>({
        url: `/files/${id}`,
        responseType: 'arraybuffer',
        isRecognized: ({headers}) =>
          mediaTypes.includes(String(headers['content-type'])),
      });
      return {
        bytes: new Uint8Array(response.data),
        mediaType: String(response.headers['content-type']),
      };
    },

    async postPings(pings: LocationPing[]): Promise<void> {
      await sendRequest<PingResponse>({
        method: 'POST',
        url: '/pings',
        data: {pings},
        isRecognized: ({data}) => typeof data?.stored_count === 'number',
      });
    },
  };
}
