import { createLine, createPlannedWalk, createTrack } from '../../test/walkFixtures';
import { formatGpx, formatGpxFileName } from './gpx';

const { walk } = createPlannedWalk({ startedAt: new Date(2027, 0, 10, 9, 32).toISOString() });
const track = createTrack(walk.id, createLine([0, 0], [800, 0]), walk.startedAt);

function formatDescription(note) {
  return formatGpx({ ...walk, note }, track).match(/<desc>(.*)<\/desc>/s)[1];
}

it('writes a GPX 1.1 track with coordinates and times', () => {
  const point = { ...track[0], lat: 51.5074, lon: -0.0000001, t: '2027-01-10T09:32:05.000Z' };
  expect(formatGpx(walk, [point])).toBe(`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Longway" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata><time>${walk.startedAt}</time></metadata>
  <trk>
    <name>Walk on Sunday 10 January</name>
    <type>walking</type>
    <trkseg>
      <trkpt lat="51.507400" lon="-0.000000"><time>2027-01-10T09:32:05.000Z</time></trkpt>
    </trkseg>
  </trk>
</gpx>
`);
});

it('starts a new segment after a gap in the track', () => {
  const gpx = formatGpx(walk, [...track.slice(0, 20), ...track.slice(60)]);
  expect(gpx.match(/<trkseg>/g)).toHaveLength(2);
});

it('escapes markup in a note', () => {
  expect(formatDescription('</desc> &amp; ]]>')).toBe('&lt;/desc&gt; &amp;amp; ]]&gt;');
});

it('keeps emoji and line breaks in a note', () => {
  expect(formatDescription('🦆👨‍👩‍👧\nStraße')).toBe('🦆👨‍👩‍👧\nStraße');
});

it('removes characters that XML cannot represent', () => {
  expect(formatDescription('a\u0000b\u000bc\ud83dd')).toBe('abcd');
});

it('names the file after the local start time', () => {
  expect(formatGpxFileName(walk)).toBe('longway-2027-01-10-0932.gpx');
});
