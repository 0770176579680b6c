export * from './attachments';
export * from './schemas';
export * from './temperatureLog';
export * from './temperaturePeriods';
export * from './unitNumbers';
