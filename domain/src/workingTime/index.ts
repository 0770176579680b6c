export * from './activityRecord';
export * from './dailyTotals';
export * from './days';
export * from './periods';
export * from './recordedPeriods';
export * from './reducers';
export * from './schemas';
export * from './tripSheets';
