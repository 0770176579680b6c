export * from './newMessages';
export * from './order';
export * from './reducers';
export * from './schemas';
export * from './thread';
