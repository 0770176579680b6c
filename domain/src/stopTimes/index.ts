export * from './arrivalEstimate';
export * from './timeOnSite';
