import type {manifest as english} from '../en/manifest';

export const manifest: typeof english = {};
