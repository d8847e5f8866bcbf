export * from './button';
export * from './page';
export * from './text';
export * from './theme';
