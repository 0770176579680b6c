export * from './accounts';
export * from './common';
export * from './drivingLimits';
export * from './numbers';
export * from './files';
export * from './proof';
export * from './routes';
export * from './workingTime';
