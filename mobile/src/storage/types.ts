import type { CoverageIndex } from '../coverage/coverageIndex';
import type { WalkedPath } from '../coverage/trackMatching';
import type { DayRun } from '../history/statistics';
import type { Thumbnail } from '../history/thumbnail';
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
  /** Oldest first. */
  listTrackPoints(walkId: string): Promise<TrackPoint[]>;
  saveProgress(update: WalkUpdate): Promise<void>;
  /** Stores an ended walk, adds its track to the coverage index and sets `newDistanceM`. */
  saveEnded(update: WalkUpdate): Promise<void>;
  /** Applies steps that reached the health store after the walk ended. */
  saveLateSteps(walkId: string, result: Pick<Walk, 'endSteps' | 'status'>): Promise<void>;
  saveNote(walkId: string, note: string | null): Promise<void>;
  /** Also deletes the walk's legs, track points and coverage. */
  deleteById(walkId: string): Promise<void>;
}

/** An ended walk, as a list shows it. */
export interface HistoryEntry extends Pick<
  Walk,
  'id' | 'status' | 'actualDistanceM' | 'startSteps' | 'endSteps'
> {
  startedAt: string;
  thumbnail: Thumbnail;
}

export interface HistoryOverview {
  walkCount: number;
  distanceM: number;
  weekWalkCount: number;
  weekDistanceM: number;
  /** Null if no walk is completed. */
  latestRun: DayRun | null;
}

/** Reads ended walks only. Lists are newest first. */
export interface HistoryRepository {
  /** `after` is the last entry of the previous page. */
  listPage(limit: number, after: HistoryEntry | null): Promise<HistoryEntry[]>;
  /** Walks that started at or after `since`. */
  listSince(since: string): Promise<HistoryEntry[]>;
  getOverview(weekStart: string): Promise<HistoryOverview>;
  /** Completed walks with a good track. */
  listStrideSamples(limit: number): Promise<number[]>;
  /** Excludes every stored walk from later stride offers. */
  discardStrideSamples(): Promise<void>;
}

export interface RegenLogRepository {
  /** Timestamps at or after `since`, oldest first. */
  listSince(since: string): Promise<string[]>;
}

export interface CoverageRepository {
  loadAround(center: LonLat, radiusM: number): Promise<CoverageIndex>;
  /** Every street walked, in a bounded number of lines and points. */
  loadStreetMap(): Promise<LonLat[][]>;
  /** Empty until the walk ends. */
  listWalkedPaths(walkId: string): Promise<WalkedPath[]>;
}

export interface Repositories {
  settings: SettingsRepository;
  walks: WalkRepository;
  history: HistoryRepository;
  regenLog: RegenLogRepository;
  coverage: CoverageRepository;
  /** Empties every table and leaves no deleted content readable in the database file. */
  deleteAllData(): Promise<void>;
}
