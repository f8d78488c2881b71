import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import type { DeviceEvent } from '../device/deviceState';
import { previewStore } from '../previewStore';

const MAX_VISIBLE_EVENTS = 50;

function describeEvent(event: DeviceEvent): ReactNode {
  switch (event.kind) {
    case 'speech':
      return `“${event.text}”`;
    case 'haptic':
      return event.cue;
    case 'directions':
      return `Apple Maps to ${event.destination.map(degrees => degrees.toFixed(5)).join(', ')}`;
    case 'settings':
      return `System settings for ${event.page}`;
    case 'share': {
      const { fileName, mimeType, contents } = event.file;
      return (
        <a download={fileName} href={`data:${mimeType},${encodeURIComponent(contents)}`}>
          {fileName}
        </a>
      );
    }
  }
}

export function EventLog() {
  const events = useStore(previewStore, state => state.events);
  if (events.length === 0) {
    return <p>Speech, haptics and hand-offs appear here.</p>;
  }
  return (
    <ol className="event-log" aria-label="Device output" tabIndex={0}>
      {events
        .slice(-MAX_VISIBLE_EVENTS)
        .reverse()
        .map((event, index) => (
          <li key={events.length - index}>
            <code>{event.kind}</code>
            <span>{describeEvent(event)}</span>
          </li>
        ))}
    </ol>
  );
}
