export * from './StrategyPicker';
