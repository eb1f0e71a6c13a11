import type {workOrder as english} from '../en/workOrder';

export const workOrder: typeof english = {};
