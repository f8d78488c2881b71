import moment from 'moment';
import { formatDay } from '../lib/format';
import { measureDistanceM, toLonLat } from '../lib/geometry';
import { splitRuns } from '../lib/splitRuns';
import type { TrackPoint, Walk } from '../lib/types';

export const GPX_MIME_TYPE = 'application/gpx+xml';

/** Points farther apart than this, after a pause or a locked screen, start a new segment. */
const MAX_SEGMENT_GAP_M = 100;
const COORDINATE_DECIMAL_COUNT = 6;
/** Control characters and unpaired surrogates, which XML 1.0 cannot represent even escaped. */
const INVALID_XML_CHARACTERS = /[^\t\n\r\x20-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function escapeXml(text: string): string {
  return text
    .replace(INVALID_XML_CHARACTERS, '')
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;');
}

function formatTrackPoint({ lat, lon, t }: TrackPoint): string {
  const [latText, lonText] = [lat, lon].map(degrees => degrees.toFixed(COORDINATE_DECIMAL_COUNT));
  return `      <trkpt lat="${latText}" lon="${lonText}"><time>${t}</time></trkpt>`;
}

export function formatGpx(walk: Walk, track: TrackPoint[]): string {
  const segments = splitRuns(
    track,
    (from, to) => measureDistanceM(toLonLat(from), toLonLat(to)) > MAX_SEGMENT_GAP_M,
  );
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<gpx version="1.1" creator="Longway" xmlns="http://www.topografix.com/GPX/1/1">',
    `  <metadata><time>${walk.startedAt}</time></metadata>`,
    '  <trk>',
    `    <name>Walk on ${formatDay(walk.startedAt)}</name>`,
    ...(walk.note ? [`    <desc>${escapeXml(walk.note)}</desc>`] : []),
    '    <type>walking</type>',
    ...segments.flatMap(segment => [
      '    <trkseg>',
      ...segment.map(formatTrackPoint),
      '    </trkseg>',
    ]),
    '  </trk>',
    '</gpx>',
    '',
  ].join('\n');
}

export function formatGpxFileName(walk: Walk): string {
  return `longway-${moment(walk.startedAt).format('YYYY-MM-DD-HHmm')}.gpx`;
}
