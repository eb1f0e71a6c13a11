import type {packing as english} from '../en/packing';

export const packing: typeof english = {};
