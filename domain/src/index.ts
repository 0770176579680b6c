export * from './accounts';
export * from './common';
export * from './routes';
