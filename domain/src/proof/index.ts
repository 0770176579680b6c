export * from './reducers';
export * from './schemas';
export * from './signaturePath';
export * from './signatureStrokes';
