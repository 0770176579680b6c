export * from './attachments';
export * from './excursions';
export * from './schemas';
export * from './temperatureAlarms';
export * from './temperatureLog';
export * from './temperaturePeriods';
export * from './unitNumbers';
