import type {paperwork as english} from '../en/paperwork';

export const paperwork: typeof english = {};
