export const packing = {};
