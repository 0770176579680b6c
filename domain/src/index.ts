export * from './accounts';
export * from './common';
export * from './numbers';
export * from './routes';
