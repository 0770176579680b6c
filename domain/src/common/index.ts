export * from './errors';
export * from './events';
export * from './headers';
export * from './schemas';
export * from './time';
