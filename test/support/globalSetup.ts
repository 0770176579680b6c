export { buildPreview as default } from './browser';
