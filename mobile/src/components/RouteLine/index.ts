export * from './RouteLine';
