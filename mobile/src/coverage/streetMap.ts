import { simplifyLine } from '../lib/simplifyLine';
import type { LonLat } from '../lib/types';

export const MAX_MAP_LINE_COUNT = 100;
export const MAX_MAP_POINT_COUNT = 12_000;

const BASE_TOLERANCE_M = 2;
/** Vertex IDs are stored: a change to these two constants needs a migration. */
const UNITS_PER_DEGREE = 1e5;
const UNITS_PER_MERIDIAN = 2 ** 25;

/** Untraversed neighbours by vertex ID. */
type Adjacency = Map<number, number[]>;

function encodeVertex([lon, lat]: LonLat): number {
  const column = Math.round((lon + 180) * UNITS_PER_DEGREE);
  return column * UNITS_PER_MERIDIAN + Math.round((lat + 90) * UNITS_PER_DEGREE);
}

function decodeVertex(vertex: number): LonLat {
  const row = vertex % UNITS_PER_MERIDIAN;
  const column = (vertex - row) / UNITS_PER_MERIDIAN;
  return [
    (column - 180 * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
    (row - 90 * UNITS_PER_DEGREE) / UNITS_PER_DEGREE,
  ];
}

/** The distinct undirected segments of `lines`, each as "vertexId,vertexId". */
export function listSegments(lines: LonLat[][]): string[] {
  const segments = new Set<string>();
  for (const line of lines) {
    const vertices = line.map(encodeVertex);
    for (let index = 1; index < vertices.length; index++) {
      const from = vertices[index - 1];
      const to = vertices[index];
      if (from !== to) {
        segments.add(`${Math.min(from, to)},${Math.max(from, to)}`);
      }
    }
  }
  return [...segments];
}

function buildAdjacency(vertexPairs: number[]): Adjacency {
  const adjacency: Adjacency = new Map();
  const addNeighbour = (vertex: number, neighbour: number) => {
    const neighbours = adjacency.get(vertex);
    if (neighbours) {
      neighbours.push(neighbour);
    } else {
      adjacency.set(vertex, [neighbour]);
    }
  };
  for (let index = 0; index < vertexPairs.length; index += 2) {
    addNeighbour(vertexPairs[index], vertexPairs[index + 1]);
    addNeighbour(vertexPairs[index + 1], vertexPairs[index]);
  }
  return adjacency;
}

/** Removes and returns the segments from `start` to the next fork or dead end. */
function takeChain(adjacency: Adjacency, start: number): number[] {
  const chain = [start];
  let vertex = start;
  let neighbours = adjacency.get(start)!;
  do {
    const next = neighbours.pop()!;
    neighbours = adjacency.get(next)!;
    neighbours.splice(neighbours.indexOf(vertex), 1);
    chain.push(next);
    vertex = next;
  } while (neighbours.length === 1);
  return chain;
}

/** A depth-first traversal of the connected component of `start`, backtracking included. */
function traverseComponent(adjacency: Adjacency, start: number): LonLat[] {
  const line = [decodeVertex(start)];
  const stack: { origin: number; points: LonLat[] }[] = [];
  let lengthAtLastChain = 0;
  let vertex = start;
  for (;;) {
    if (adjacency.get(vertex)!.length > 0) {
      const chain = takeChain(adjacency, vertex);
      const points = simplifyLine(chain.map(decodeVertex), BASE_TOLERANCE_M);
      stack.push({ origin: vertex, points });
      lengthAtLastChain = line.push(...points.slice(1));
      vertex = chain[chain.length - 1];
      continue;
    }
    const parent = stack.pop();
    if (!parent) {
      return line.slice(0, lengthAtLastChain);
    }
    line.push(...parent.points.reverse().slice(1));
    vertex = parent.origin;
  }
}

function countPoints(lines: LonLat[][]): number {
  return lines.reduce((pointCount, line) => pointCount + line.length, 0);
}

/**
 * Draws a set of segments, given as consecutive pairs of vertex IDs, with one line per connected
 * network. A line retraces itself to reach every branch, so it must be drawn in an opaque colour.
 * Past the limits, the smallest networks are omitted and the rest are simplified further.
 */
export function buildStreetMap(vertexPairs: number[]): LonLat[][] {
  const adjacency = buildAdjacency(vertexPairs);
  const components: LonLat[][] = [];
  adjacency.forEach((neighbours, vertex) => {
    if (neighbours.length > 0) {
      components.push(traverseComponent(adjacency, vertex));
    }
  });
  let lines = components
    .sort((first, second) => second.length - first.length)
    .slice(0, MAX_MAP_LINE_COUNT);
  for (
    let toleranceM = 2 * BASE_TOLERANCE_M;
    countPoints(lines) > MAX_MAP_POINT_COUNT;
    toleranceM *= 2
  ) {
    lines = lines.map(line => simplifyLine(line, toleranceM));
  }
  return lines;
}
