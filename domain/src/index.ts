export * from './accounts';
export * from './common';
export * from './drivingLimits';
export * from './numbers';
export * from './routes';
export * from './workingTime';
