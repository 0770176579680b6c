export * from './amounts';
export * from './directives';
export * from './months';
export * from './records';
export * from './schemas';
export * from './stations';
