export * from './MapCredit';
