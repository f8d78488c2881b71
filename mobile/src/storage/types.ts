import type { CoverageIndex } from '../coverage/coverageIndex';
import type { LegPair, LonLat, RouteLeg, Settings, TrackPoint, Walk } from '../lib/types';

export interface WalkWithLegs {
  walk: Walk;
  legs: LegPair;
}

/** One atomic write of an active walk. */
export interface WalkUpdate {
  walk: Walk;
  trackPoints?: TrackPoint[];
  /** A recomputed leg, which replaces the stored leg of its phase. */
  leg?: RouteLeg;
}

export interface SettingsRepository {
  /** Null until onboarding finishes. */
  find(): Promise<Settings | null>;
  save(settings: Settings): Promise<void>;
}

export interface WalkRepository {
  /** Replaces any planned walk. With `regeneratedAt`, also logs a regeneration. */
  savePlanned(planned: WalkWithLegs, regeneratedAt?: string): Promise<void>;
  deletePlanned(): Promise<void>;
  findById(walkId: string): Promise<WalkWithLegs | null>;
  /** The walk whose status is outbound, arrived or returning. */
  findActive(): Promise<WalkWithLegs | null>;
  /** Started walks, newest first. */
  listRecent(limit: number): Promise<Walk[]>;
  saveProgress(update: WalkUpdate): Promise<void>;
  /** Stores an ended walk, adds its track to the coverage index and sets `newDistanceM`. */
  saveEnded(update: WalkUpdate): Promise<void>;
  /** Applies steps that reached the health store after the walk ended. */
  saveLateSteps(walkId: string, result: Pick<Walk, 'endSteps' | 'status'>): Promise<void>;
  saveNote(walkId: string, note: string | null): Promise<void>;
  /** Also deletes the walk's legs, track points and coverage. */
  deleteById(walkId: string): Promise<void>;
}

export interface RegenLogRepository {
  /** Timestamps at or after `since`, oldest first. */
  listSince(since: string): Promise<string[]>;
}

export interface CoverageRepository {
  loadAround(center: LonLat, radiusM: number): Promise<CoverageIndex>;
}

export interface Repositories {
  settings: SettingsRepository;
  walks: WalkRepository;
  regenLog: RegenLogRepository;
  coverage: CoverageRepository;
  /** Empties every table and leaves no deleted content readable in the database file. */
  deleteAllData(): Promise<void>;
}
