export * from './HomePointPicker';
