import type {stop as english} from '../en/stop';

export const stop: typeof english = {};
