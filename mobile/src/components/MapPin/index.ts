export * from './MapPin';
