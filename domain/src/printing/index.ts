export * from './handoverStops';
export * from './layout';
export * from './raster';
export * from './schemas';
