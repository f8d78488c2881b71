.map {
  position: absolute;
  inset: 0;
  background: #e9ede8;
  isolation: isolate;
}

.map[data-color-scheme='dark'] {
  background: #1a1f22;
}

.map .map-canvas {
  width: 100%;
  height: 100%;
}

.map canvas {
  outline: none;
}

.map-marker {
  display: flex;
  pointer-events: none;
}
