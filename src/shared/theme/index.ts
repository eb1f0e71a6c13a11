export * from './createStyles';
export * from './ThemeProvider';
export * from './tokens';
