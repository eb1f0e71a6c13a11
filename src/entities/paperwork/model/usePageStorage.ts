import {useMemo} from 'react';
import {useFileRepository} from '@/entities/file/model/FileContext';
import {usePlatform} from '@/shared/platform/PlatformContext';
import type {PageStorage} from './pageFiles';

export function usePageStorage(): PageStorage {
  const {files} = usePlatform();
  const fileRepository = useFileRepository();
  return useMemo(() => ({files, fileRepository}), [files, fileRepository]);
}
