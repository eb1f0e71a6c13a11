export const stopFlow = {};
