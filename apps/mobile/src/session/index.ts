export * from './hooks';
export * from './use-file-uri';
