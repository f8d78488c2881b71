export * from './PositionMarker';
