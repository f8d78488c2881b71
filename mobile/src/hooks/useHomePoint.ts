import { useCallback, useRef, useState } from 'react';
import { useServices } from '../context/ServicesContext';
import { acquireFix } from '../device/acquireFix';
import { ensurePermission } from '../device/ensurePermission';
import type { MapCamera } from '../device/map';
import { toLonLat } from '../lib/geometry';
import type { LonLat } from '../lib/types';

const FIX_TIMEOUT_MS = 10_000;
const MAP_SPAN_M = 700;

export interface HomePointSelection {
  point: LonLat | null;
  camera: MapCamera | null;
  status: 'idle' | 'locating' | 'no-fix' | 'denied' | 'approximate';
  selectPoint(point: LonLat): void;
  selectCurrentLocation(): Promise<void>;
  /** Centres on the chosen point, or selects the current location if that needs no prompt. */
  prepareMap(): Promise<void>;
}

export function createHomeCamera(center: LonLat): MapCamera {
  return { kind: 'center', center, spanM: MAP_SPAN_M };
}

/** The unsaved choice of a home point, by long-press or by current location. */
export function useHomePoint(initialPoint: LonLat | null): HomePointSelection {
  const { location } = useServices();
  const [point, setPoint] = useState(initialPoint);
  const [camera, setCamera] = useState(() => initialPoint && createHomeCamera(initialPoint));
  const [status, setStatus] = useState<HomePointSelection['status']>('idle');
  const latestRequest = useRef<object | null>(null);

  const selectPoint = useCallback((selectedPoint: LonLat) => {
    latestRequest.current = null;
    setPoint(selectedPoint);
    setStatus('idle');
  }, []);

  async function selectCurrentLocation(): Promise<void> {
    const request = {};
    latestRequest.current = request;
    setStatus('locating');
    const permission = await ensurePermission(location).catch(() => 'denied' as const);
    const fix = permission === 'granted' ? await acquireFix(location, FIX_TIMEOUT_MS) : null;
    // A long-press made while locating takes precedence.
    if (latestRequest.current !== request) {
      return;
    }
    if (fix) {
      setPoint(toLonLat(fix));
      setCamera(createHomeCamera(toLonLat(fix)));
      setStatus('idle');
    } else if (permission === 'granted') {
      setStatus('no-fix');
    } else {
      setStatus(permission === 'approximate' ? 'approximate' : 'denied');
    }
  }

  async function prepareMap(): Promise<void> {
    if (point) {
      setCamera(createHomeCamera(point));
    } else if ((await location.permissionState().catch(() => 'denied')) === 'granted') {
      await selectCurrentLocation();
    }
  }

  return { point, camera, status, selectPoint, selectCurrentLocation, prepareMap };
}
