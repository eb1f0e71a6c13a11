export * from './createFormatter';
export * from './joinDetails';
export * from './useFormatter';
