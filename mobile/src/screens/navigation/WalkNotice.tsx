import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Banner, type BannerProps } from '../../components/Banner';
import { useWalkSession } from '../../context/AppDataContext';
import { useServices } from '../../context/ServicesContext';
import { useOpenSettings } from '../../hooks/useOpenSettings';
import { LOCATION_MESSAGES } from '../../lib/permissionMessages';
import type { WalkSessionState } from '../../session/types';

const NOTICES = {
  'save-error': {
    icon: 'database-alert-outline',
    title: 'Your walk isn’t being saved.',
    detail: 'Free up some storage. Longway keeps trying.',
  },
  denied: { icon: 'crosshairs-off', ...LOCATION_MESSAGES.denied },
  approximate: { icon: 'crosshairs-off', ...LOCATION_MESSAGES.approximate },
  waiting: { icon: 'crosshairs-question', title: 'Waiting for GPS…' },
  'no-fix': {
    icon: 'crosshairs-question',
    title: 'No GPS signal.',
    detail: 'Follow the line until you’re under open sky.',
  },
  weak: {
    icon: 'crosshairs-question',
    title: 'Weak GPS signal.',
    detail: 'It improves away from tall buildings.',
  },
  recomputing: { icon: 'routes', title: 'Finding a new route…' },
  'off-route': {
    icon: 'map-marker-alert-outline',
    title: 'Off route',
    detail: 'Head back to the line on the map.',
  },
  offline: {
    icon: 'wifi-off',
    title: 'You’re offline.',
    detail: 'The map may be blank. Directions still work.',
  },
} satisfies Record<string, BannerProps>;

/** The most urgent notice. */
function selectNotice({
  view,
  hasSaveError,
  isOnline,
}: WalkSessionState): keyof typeof NOTICES | null {
  if (hasSaveError) {
    return 'save-error';
  }
  if (view === null || view.isPaused || view.status === 'arrived') {
    return null;
  }
  if (view.locationProblem !== null) {
    return view.locationProblem;
  }
  if (view.routeStatus !== 'on-route') {
    return view.routeStatus;
  }
  return isOnline ? null : 'offline';
}

export function WalkNotice(): ReactElement | null {
  const notice = useStore(useWalkSession().store, selectNotice);
  const openSettings = useOpenSettings(useServices().location);

  if (notice === null) {
    return null;
  }
  const isPermissionProblem = notice === 'denied' || notice === 'approximate';
  return (
    <Banner
      {...NOTICES[notice]}
      action={isPermissionProblem ? { label: 'Settings', onPress: openSettings } : undefined}
    />
  );
}
