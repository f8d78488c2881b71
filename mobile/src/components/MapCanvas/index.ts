export * from './MapCanvas';
