export const TILE_PATH = '/tiles';
export const TILE_LAYER = 'base';
export const MAX_TILE_ZOOM = 15;
