import { NATIVE_MAP, NATIVE_MARKER, NATIVE_POLYLINE } from '../../../test/nativeMocks/maps';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import MapView from 'react-native-maps';
import { measureDistanceM } from '../../lib/geometry';
import { appleMaps } from './appleMaps';

const ROUTE = [
  [13.26, 53.55],
  [13.28, 53.57],
  [13.25, 53.56],
];
const DEFAULT_PROPS = {
  camera: { kind: 'fit', coordinates: ROUTE },
  padding: { top: 120, right: 20, bottom: 300, left: 20 },
  colorScheme: 'light',
  isInteractive: true,
  isAnimated: true,
};

const fitToCoordinates = jest.spyOn(MapView.prototype, 'fitToCoordinates').mockImplementation();
const createMap = props => <appleMaps.View {...DEFAULT_PROPS} {...props} />;
const getNativeMap = () => screen.UNSAFE_getByType(NATIVE_MAP);
const emitMapEvent = (name, nativeEvent = {}) => fireEvent(getNativeMap(), name, { nativeEvent });

function emitLayout(width = 400, height = 800) {
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width, height } } });
}

function renderReadyMap(props = {}) {
  render(createMap(props));
  emitLayout();
  emitMapEvent('mapReady');
}

function getFittedCorners() {
  return fitToCoordinates.mock.lastCall[0].map(({ longitude, latitude }) => [longitude, latitude]);
}

beforeEach(() => fitToCoordinates.mockClear());

describe('camera', () => {
  it('starts on the route before the map is ready', () => {
    render(createMap());

    expect(getNativeMap().props.initialRegion.latitude).toBeCloseTo(53.56);
  });

  it.each([
    ['ready', () => emitMapEvent('mapReady')],
    ['laid out', () => emitLayout()],
  ])('waits while the map is only %s', (_state, emitEvent) => {
    render(createMap());

    emitEvent();

    expect(fitToCoordinates).not.toHaveBeenCalled();
  });

  it("fits the route's bounds", () => {
    renderReadyMap();

    expect(getFittedCorners()).toEqual([
      [13.25, 53.55],
      [13.28, 53.57],
    ]);
  });

  it('applies the padding once, as the margins that also move the legal label', () => {
    renderReadyMap();

    expect(getNativeMap().props.mapPadding).toEqual(DEFAULT_PROPS.padding);
    expect(fitToCoordinates.mock.lastCall[1].edgePadding).toBeUndefined();
  });

  it.each([true, false])('jumps first, then moves with animated = %s', isAnimated => {
    renderReadyMap({ isAnimated });

    screen.rerender(createMap({ isAnimated, camera: { ...DEFAULT_PROPS.camera } }));

    const animatedFlags = fitToCoordinates.mock.calls.map(([, options]) => options.animated);
    expect(animatedFlags).toEqual([false, isAnimated]);
  });

  it('fits again when a padding value changes', () => {
    renderReadyMap();

    screen.rerender(createMap({ padding: { ...DEFAULT_PROPS.padding, bottom: 400 } }));

    expect(fitToCoordinates).toHaveBeenCalledTimes(2);
  });

  it('fits again when the view is resized', () => {
    renderReadyMap();

    emitLayout(400, 700);

    expect(fitToCoordinates).toHaveBeenCalledTimes(2);
  });

  it('stays when only the identity of the padding changes', () => {
    renderReadyMap();

    screen.rerender(createMap({ padding: { ...DEFAULT_PROPS.padding } }));

    expect(fitToCoordinates).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['a null camera', { camera: null }],
    ['no coordinates', { camera: { kind: 'fit', coordinates: [] } }],
    ['padding that covers the view', { padding: { top: 400, right: 0, bottom: 400, left: 0 } }],
  ])('stays with %s', (_description, props) => {
    renderReadyMap(props);

    expect(fitToCoordinates).not.toHaveBeenCalled();
  });

  it('shows spanM across the whole width of a centred view', () => {
    renderReadyMap({ camera: { kind: 'center', center: ROUTE[0], spanM: 400 } });

    expect(measureDistanceM(...getFittedCorners())).toBeCloseTo(360, 0);
  });

  it('shows the surroundings of a single point', () => {
    renderReadyMap({ camera: { kind: 'fit', coordinates: [ROUTE[0]] } });

    expect(measureDistanceM(...getFittedCorners())).toBeGreaterThan(100);
  });

  it('keeps a very wide view inside the world', () => {
    renderReadyMap({ camera: { kind: 'center', center: [0, 60], spanM: 40_000_000 } });

    expect(getFittedCorners().map(([lon]) => lon)).toEqual([-180, 180]);
  });
});

describe('interaction', () => {
  it('reports a long press as longitude and latitude', () => {
    const onLongPress = jest.fn();
    renderReadyMap({ onLongPress });

    emitMapEvent('longPress', { coordinate: { latitude: 53.5, longitude: 13.2 } });

    expect(onLongPress).toHaveBeenCalledWith([13.2, 53.5]);
  });

  it.each(['panDrag', 'doublePress'])('reports %s as a camera move by the user', eventName => {
    const onPan = jest.fn();
    renderReadyMap({ onPan });

    emitMapEvent(eventName);

    expect(onPan).toHaveBeenCalledTimes(1);
  });

  it('passes touches through when it is not interactive', () => {
    render(createMap({ isInteractive: false }));

    expect(screen.root).toHaveProp('pointerEvents', 'none');
  });
});

describe('drawing', () => {
  const createLine = coordinates => (
    <appleMaps.Line coordinates={coordinates} color="#1f66e559" width={5} />
  );
  const createChildren = position => (
    <>
      {createLine(ROUTE)}
      <appleMaps.Marker coordinate={position}>
        <Text>Walker</Text>
      </appleMaps.Marker>
    </>
  );

  it("uses the app's colour scheme instead of the system's", () => {
    renderReadyMap({ colorScheme: 'dark' });

    expect(getNativeMap().props.userInterfaceStyle).toBe('dark');
  });

  it('draws a line in its colour and width', () => {
    renderReadyMap({ children: createLine(ROUTE) });

    const { coordinates, strokeColor, strokeWidth } =
      screen.UNSAFE_getByType(NATIVE_POLYLINE).props;
    expect(coordinates[0]).toEqual({ longitude: 13.26, latitude: 53.55 });
    expect([strokeColor, strokeWidth]).toEqual(['#1f66e559', 5]);
  });

  it('draws nothing for a line of one point', () => {
    renderReadyMap({ children: createLine([ROUTE[0]]) });

    expect(screen.UNSAFE_queryByType(NATIVE_POLYLINE)).toBeNull();
  });

  it('moves a marker without rendering the lines again', () => {
    renderReadyMap({ children: createChildren(ROUTE[0]) });
    const lineProps = screen.UNSAFE_getByType(NATIVE_POLYLINE).props;

    screen.rerender(createMap({ children: createChildren(ROUTE[1]) }));

    expect(screen.UNSAFE_getByType(NATIVE_MARKER).props.coordinate.latitude).toBe(53.57);
    expect(screen.UNSAFE_getByType(NATIVE_POLYLINE).props).toBe(lineProps);
  });
});
