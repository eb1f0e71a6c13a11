export const paperwork = {};
