import type { components } from '../api/schema';

/** A WGS 84 coordinate in GeoJSON axis order. */
export type LonLat = [lon: number, lat: number];

export type Units = 'km' | 'mi';

export type RouteStrategy = 'out-and-back' | 'loop-clockwise' | 'loop-anticlockwise';

/** The walker's selection; the planner resolves `auto` to a `RouteStrategy`. */
export type StrategyChoice = RouteStrategy | 'auto';

/** 1 is the outbound leg, 2 the return leg. */
export type Phase = 1 | 2;

export type RouteStep = components['schemas']['RouteStep'];

export type Maneuver = RouteStep['maneuver'];

export interface Route {
  geometry: LonLat[];
  distanceM: number;
  durationS: number;
  steps: RouteStep[];
}

export interface RouteLeg extends Route {
  id: string;
  walkId: string;
  phase: Phase;
}

export type LegPair = [outbound: RouteLeg, inbound: RouteLeg];

export interface Settings {
  dailyGoal: number;
  strideM: number;
  homeLat: number;
  homeLon: number;
  units: Units;
  onboarded: boolean;
}

export type WalkStatus =
  'planned' | 'outbound' | 'arrived' | 'returning' | 'completed' | 'abandoned';

/** Timestamps are ISO 8601 strings in UTC. */
export interface Walk {
  id: string;
  createdAt: string;
  strategy: RouteStrategy;
  status: WalkStatus;
  targetSteps: number;
  plannedDistanceM: number;
  destLat: number;
  destLon: number;
  startSteps: number;
  /** `startSteps` plus the steps of the walk, also across midnight. Null until the walk ends. */
  endSteps: number | null;
  actualDistanceM: number;
  startedAt: string | null;
  endedAt: string | null;
  overlapPct: number;
  note: string | null;
  /** The goal in force when the walk was planned. */
  dailyGoal: number;
  /** Bearing from the start to the destination. */
  bearingDeg: number;
  /** The end point: the home point, or the start for a loop planned far from home. */
  homeLat: number;
  homeLon: number;
  /** Elapsed time without pauses. */
  durationS: number;
  /** Distance on streets that no earlier walk covered. Set when the walk ends. */
  newDistanceM: number;
  /** Serialised guidance state, from which an active walk resumes after a restart. */
  checkpoint: string | null;
}

export interface TrackPoint {
  walkId: string;
  t: string;
  lat: number;
  lon: number;
  accuracyM: number;
}

export interface LocationFix {
  lat: number;
  lon: number;
  accuracyM: number;
  /** Milliseconds since the Unix epoch. */
  t: number;
}

export interface Preferences {
  strategy: StrategyChoice;
  theme: 'auto' | 'light' | 'dark';
  isSpeechEnabled: boolean;
  isHapticsEnabled: boolean;
}
