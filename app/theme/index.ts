export * from './colors';
export * from './layout';
export * from './mapToStyles';
export * from './typography';
