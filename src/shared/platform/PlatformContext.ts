import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {Platform} from './index';

export const [PlatformProvider, usePlatform] =
  createRequiredContext<Platform>('PlatformProvider');
