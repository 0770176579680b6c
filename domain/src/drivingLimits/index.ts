export * from './calculateDrivingLimits';
export * from './driverStatus';
export * from './legalLimits';
export * from './warnings';
export { getWeekStartMs } from './weeks';
