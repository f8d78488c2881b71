import type CheapRuler from 'cheap-ruler';
import { createRuler } from '../lib/geometry';
import type { LonLat } from '../lib/types';

const CELL_SIZE_M = 80;
const COLUMN_COUNT = 2 ** 14;

/** A spatial hash that tells whether a point is within `radiusM` of any segment added to it. */
export class SegmentGrid {
  private readonly segmentsByCell = new Map<number, Array<[LonLat, LonLat]>>();
  private readonly ruler: CheapRuler;
  private readonly columnsPerDegree: number;
  private readonly rowsPerDegree: number;

  constructor(
    private readonly origin: LonLat,
    private readonly radiusM: number,
  ) {
    this.ruler = createRuler(origin);
    const [lon, lat] = this.ruler.offset(origin, CELL_SIZE_M, CELL_SIZE_M);
    this.columnsPerDegree = 1 / (lon - origin[0]);
    this.rowsPerDegree = 1 / (lat - origin[1]);
  }

  addSegment(from: LonLat, to: LonLat): void {
    const segment: [LonLat, LonLat] = [from, to];
    const margin = this.radiusM / CELL_SIZE_M;
    const firstColumn = Math.floor(this.toColumn(Math.min(from[0], to[0])) - margin);
    const lastColumn = this.toColumn(Math.max(from[0], to[0])) + margin;
    const firstRow = Math.floor(this.toRow(Math.min(from[1], to[1])) - margin);
    const lastRow = this.toRow(Math.max(from[1], to[1])) + margin;
    for (let row = firstRow; row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) {
        const segments = this.segmentsByCell.get(row * COLUMN_COUNT + column);
        if (segments) {
          segments.push(segment);
        } else {
          this.segmentsByCell.set(row * COLUMN_COUNT + column, [segment]);
        }
      }
    }
  }

  isNear(point: LonLat): boolean {
    const cell =
      Math.floor(this.toRow(point[1])) * COLUMN_COUNT + Math.floor(this.toColumn(point[0]));
    return (
      this.segmentsByCell
        .get(cell)
        ?.some(
          segment =>
            this.ruler.pointToSegmentDistance(point, segment[0], segment[1]) <= this.radiusM,
        ) ?? false
    );
  }

  private toColumn(lon: number): number {
    return (lon - this.origin[0]) * this.columnsPerDegree;
  }

  private toRow(lat: number): number {
    return (lat - this.origin[1]) * this.rowsPerDegree;
  }
}
