export * from './navigationApps';
export * from './progress';
export * from './reducers';
export * from './routeChanges';
export * from './routeVersions';
export * from './schemas';
export * from './timeWindow';
