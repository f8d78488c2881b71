import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { previewStore, setStateInBackground, type PreviewState } from '../previewStore';
import type { Options } from './options';

/** The limit of the map's Mercator projection. */
const MAX_LATITUDE_DEG = 85;

type FlagName = {
  [Name in keyof PreviewState]: PreviewState[Name] extends boolean ? Name : never;
}[keyof PreviewState];

/** A phone does not notify the app of these; the app rereads them on its return to the foreground. */
const POLLED_FIELDS = [
  'todaySteps',
  'stepPermission',
  'locationPermission',
  'isHealthStoreFailing',
];

function setField<Name extends keyof PreviewState>(name: Name, value: PreviewState[Name]): void {
  const setState = POLLED_FIELDS.includes(name) ? setStateInBackground : previewStore.setState;
  setState({ [name]: value });
}

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <section>
      <h3>{title}</h3>
      {children}
    </section>
  );
}

interface SwitchFieldProps {
  label: string;
  name: FlagName;
  /** The switch is on while the flag is false. */
  isInverted?: boolean;
}

export function SwitchField({ label, name, isInverted = false }: SwitchFieldProps) {
  const value = useStore(previewStore, state => state[name]);
  return (
    <label>
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={value !== isInverted}
        onChange={() => setField(name, !value)}
      />
    </label>
  );
}

interface SelectFieldProps<Name extends keyof PreviewState> {
  label: string;
  name: Name;
  options: Options<Name>;
}

export function SelectField<Name extends keyof PreviewState>({
  label,
  name,
  options,
}: SelectFieldProps<Name>) {
  const value = useStore(previewStore, state => state[name]);
  return (
    <label>
      {label}
      <select
        value={options.findIndex(([optionValue]) => optionValue === value)}
        onChange={event => setField(name, options[+event.target.value][0])}>
        {options.map(([, optionLabel], index) => (
          <option key={optionLabel} value={index}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

export function StepsField() {
  const todaySteps = useStore(previewStore, state => Math.floor(state.todaySteps));
  return (
    <label>
      Today’s steps
      <input
        type="number"
        min={0}
        step={100}
        value={String(todaySteps)}
        onChange={event => setField('todaySteps', Math.max(0, +event.target.value))}
      />
    </label>
  );
}

/** Takes "latitude, longitude", the order in which map apps copy a coordinate. */
export function PositionField() {
  const [lon, lat] = useStore(previewStore, state => state.position);

  function submitPosition(input: HTMLInputElement): void {
    const [newLat, newLon] = input.value.split(',').map(parseFloat);
    if (Math.abs(newLat) <= MAX_LATITUDE_DEG && Math.abs(newLon) <= 180) {
      previewStore.setState({ position: [newLon, newLat] });
      input.value = '';
    } else {
      input.setCustomValidity('Enter latitude, longitude, such as 53.5575, 13.2625.');
      input.reportValidity();
    }
  }

  return (
    <label>
      Position (lat, lon)
      <input
        placeholder={`${lat.toFixed(4)}, ${lon.toFixed(4)}`}
        onChange={event => event.target.setCustomValidity('')}
        onKeyDown={event => event.key === 'Enter' && submitPosition(event.currentTarget)}
      />
    </label>
  );
}
