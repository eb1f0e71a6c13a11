import type {stopFlow as english} from '../en/stopFlow';

export const stopFlow: typeof english = {};
