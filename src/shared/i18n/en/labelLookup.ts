export const labelLookup = {};
