export * from './PhaseBadge';
