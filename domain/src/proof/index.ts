export * from './reducers';
export * from './scanValues';
export * from './schemas';
export * from './signaturePath';
export * from './signatureStrokes';
