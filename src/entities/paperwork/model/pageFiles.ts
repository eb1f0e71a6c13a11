import type {FileRepository} from '@/entities/file/model/fileRepository';
import type {Drawing} from '@/shared/pdf/drawing';
import {parseDrawing, serializeDrawing} from '@/shared/pdf/drawingSvg';
import type {Size} from '@/shared/pdf/geometry';
import {readJpegHeader} from '@/shared/pdf/jpeg';
import type {JpegImage} from '@/shared/pdf/renderPdf';
import type {FileStorage} from '@/shared/platform';

// Hermes implements it, but React Native's types do not declare it.
declare const TextEncoder: new () => {encode(text: string): Uint8Array};

export interface PageStorage {
  fileRepository: FileRepository;
  files: FileStorage;
}

/** A captured page with its upright size, or a generated one. */
export type PagePreview = (Size & {uri: string}) | Drawing;

// Files are immutable, and reading a page's size costs a read of the whole file.
const previewsByRepository = new WeakMap<
  FileRepository,
  Map<string, PagePreview>
>();

export function saveDrawing(
  fileRepository: FileRepository,
  drawing: Drawing,
): Promise<string> {
  return fileRepository.saveBytes(
    new TextEncoder().encode(serializeDrawing(drawing)),
    'image/svg+xml',
  );
}

export async function readDrawing(
  {fileRepository, files}: PageStorage,
  fileId: string,
): Promise<Drawing> {
  const {path} = await fileRepository.loadFile(fileId);
  return parseDrawing(await files.readText(path));
}

export async function readPage(
  storage: PageStorage,
  fileId: string,
): Promise<Drawing | (JpegImage & {path: string})> {
  const {mediaType, path} = await storage.fileRepository.loadFile(fileId);
  if (mediaType === 'image/svg+xml') {
    return readDrawing(storage, fileId);
  }
  const bytes = await storage.files.readBytes(path);
  return {...readJpegHeader(bytes), bytes, path};
}

export function findPagePreview(
  fileRepository: FileRepository,
  fileId: string,
): PagePreview | undefined {
  return previewsByRepository.get(fileRepository)?.get(fileId);
}

export async function loadPagePreview(
  storage: PageStorage,
  fileId: string,
): Promise<PagePreview> {
  const cachedPreview = findPagePreview(storage.fileRepository, fileId);
  if (cachedPreview) {
    return cachedPreview;
  }
  const page = await readPage(storage, fileId);
  const preview =
    'elements' in page
      ? page
      : {
          width: page.width,
          height: page.height,
          uri: storage.files.getUri(page.path),
        };
  const previews =
    previewsByRepository.get(storage.fileRepository) ?? new Map();
  previewsByRepository.set(
    storage.fileRepository,
    previews.set(fileId, preview),
  );
  return preview;
}
