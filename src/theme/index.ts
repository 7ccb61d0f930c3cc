export * from './palette';
export * from './sizes';
export * from './themed';
