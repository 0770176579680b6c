export * from './adviceAlerts';
export * from './calculateDrivingLimits';
export * from './deadlines';
export * from './driverStatus';
export * from './legalLimits';
export * from './planDrive';
export * from './restProgress';
export * from './warnings';
export { getWeekStartMs } from './weeks';
