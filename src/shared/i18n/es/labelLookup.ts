import type {labelLookup as english} from '../en/labelLookup';

export const labelLookup: typeof english = {};
