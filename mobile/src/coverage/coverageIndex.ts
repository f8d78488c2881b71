import { createRuler, measureLengthM, resampleLine } from '../lib/geometry';
import type { LonLat } from '../lib/types';

/**
 * The IDs of the grid cells that walks have crossed.
 *
 * The grid is cut into east-west bands. IDs run column by column within a band, so an area is one
 * ID range per band. IDs are stored: a change to the constants below needs a migration.
 */
export type CoverageIndex = ReadonlySet<number>;

/** Inclusive at both ends. */
export type CellRange = [firstCell: number, lastCell: number];

export const EMPTY_COVERAGE: CoverageIndex = new Set();

const CELL_SIZE_M = 20;
const ROWS_PER_DEGREE = 111_200 / CELL_SIZE_M;
const ROWS_PER_BAND = 32;
const COLUMNS_PER_BAND = 2 ** 21;

function toRow(lat: number): number {
  return (lat + 90) * ROWS_PER_DEGREE;
}

/** The fractional column of `lon`, scaled so that the cells of `band` are square. */
function toColumn(lon: number, band: number): number {
  const bandLat = ((band + 0.5) * ROWS_PER_BAND) / ROWS_PER_DEGREE - 90;
  return (lon + 180) * ROWS_PER_DEGREE * Math.cos((bandLat * Math.PI) / 180);
}

function getCell(lon: number, row: number, columnOffset: number): number {
  const band = Math.floor(row / ROWS_PER_BAND);
  const column = Math.floor(toColumn(lon, band) + columnOffset);
  return (band * COLUMNS_PER_BAND + column) * ROWS_PER_BAND + (Math.floor(row) % ROWS_PER_BAND);
}

/** The distinct cells that `line` crosses, about 60 per kilometre. */
export function listLineCells(line: LonLat[]): number[] {
  const samples = resampleLine(line, CELL_SIZE_M / 2);
  return [...new Set(samples.map(([lon, lat]) => getCell(lon, toRow(lat), 0)))];
}

/** Ranges that contain every cell within `radiusM` of `center`, one per 640 m of latitude. */
export function listCellRanges(center: LonLat, radiusM: number): CellRange[] {
  const [west, south, east, north] = createRuler(center).bufferPoint(center, radiusM + CELL_SIZE_M);
  const ranges: CellRange[] = [];
  const firstRow = Math.floor(toRow(south) / ROWS_PER_BAND) * ROWS_PER_BAND;
  for (let row = firstRow; row <= toRow(north); row += ROWS_PER_BAND) {
    ranges.push([getCell(west, row, 0), getCell(east, row + ROWS_PER_BAND - 1, 0)]);
  }
  return ranges;
}

/**
 * Tests the four cells nearest to `point`, which tolerates GPS noise and the opposite sidewalk:
 * a track within 10 m always counts, and one more than 30 m away on either axis never does.
 */
export function isCovered(index: CoverageIndex, point: LonLat): boolean {
  const row = toRow(point[1]);
  const southWest = getCell(point[0], row - 0.5, -0.5);
  const northWest = getCell(point[0], row + 0.5, -0.5);
  return (
    index.has(southWest) ||
    index.has(northWest) ||
    index.has(southWest + ROWS_PER_BAND) ||
    index.has(northWest + ROWS_PER_BAND)
  );
}

/** The share of `line`, sampled every `spacingM`, that lies outside `index`. */
export function measureNewShare(index: CoverageIndex, line: LonLat[], spacingM: number): number {
  const samples = resampleLine(line, spacingM);
  return samples.filter(sample => !isCovered(index, sample)).length / Math.max(1, samples.length);
}

/** The length of `line` that lies outside `index`. */
export function measureNewDistanceM(index: CoverageIndex, line: LonLat[]): number {
  return measureLengthM(line) * measureNewShare(index, line, CELL_SIZE_M);
}
