import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {FileRepository} from './fileRepository';

export const [FileProvider, useFileRepository] =
  createRequiredContext<FileRepository>('FileProvider');
