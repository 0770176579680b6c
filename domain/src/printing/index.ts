export * from './handoverStops';
export * from './layout';
export { splitByCodePage } from './printableText';
export * from './raster';
export * from './schemas';
