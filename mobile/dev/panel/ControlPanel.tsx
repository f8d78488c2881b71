import { useState } from 'react';
import { useStore } from 'zustand';
import type { PreviewActions } from '../previewActions';
import { previewStore } from '../previewStore';
import { EventLog } from './EventLog';
import { PositionField, Section, SelectField, StepsField, SwitchField } from './fields';
import * as OPTIONS from './options';
import './panel.css';

function ActionButton({ label, action }: { label: string; action: () => Promise<void> }) {
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function runAction() {
    setIsRunning(true);
    action()
      .then(() => window.location.reload())
      .catch(error => setErrorMessage(String(error)))
      .finally(() => setIsRunning(false));
  }

  return (
    <>
      <button type="button" disabled={isRunning} onClick={runAction}>
        {label}
      </button>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </>
  );
}

export function ControlPanel({ actions }: { actions: PreviewActions }) {
  const isRouterFake = useStore(previewStore, state => state.isRouterFake);
  const isKeptAwake = useStore(previewStore, state => state.isKeptAwake);
  return (
    <aside id="controls" className="panel" aria-label="Preview controls">
      <header>
        <h2>Preview controls</h2>
        <a href="#root">Back to the app ↑</a>
      </header>
      <div className="panel-sections">
        <Section title="walk">
          <SwitchField label="Walk the route" name="isWalking" />
          <SelectField label="Speed" name="speedMps" options={OPTIONS.SPEEDS_MPS} />
          <SwitchField label="Go off route" name="isOffRoute" />
        </Section>
        <Section title="health">
          <StepsField />
          <SelectField label="Step access" name="stepPermission" options={OPTIONS.STEP_ACCESS} />
          <SelectField
            label="Step prompt"
            name="stepPermissionAnswer"
            options={OPTIONS.PROMPT_ANSWERS}
          />
          <SwitchField label="Steps lag" name="isStepCountLagging" />
          <SwitchField label="Reads fail" name="isHealthStoreFailing" />
        </Section>
        <Section title="location">
          <SelectField
            label="Location access"
            name="locationPermission"
            options={OPTIONS.LOCATION_ACCESS}
          />
          <SelectField
            label="Location prompt"
            name="locationPermissionAnswer"
            options={OPTIONS.PROMPT_ANSWERS}
          />
          <SelectField label="GPS accuracy" name="accuracyM" options={OPTIONS.ACCURACIES_M} />
          <SwitchField label="No GPS signal" name="hasGpsSignal" isInverted />
          <PositionField />
        </Section>
        <Section title="output">
          <EventLog />
        </Section>
        <Section title="network">
          <SwitchField label="Offline" name="isOnline" isInverted />
          <SwitchField label="No map tiles" name="hasMapTiles" isInverted />
          <SwitchField label="Fake router" name="isRouterFake" />
          <fieldset disabled={!isRouterFake}>
            <SelectField label="Delay" name="routerDelayMs" options={OPTIONS.ROUTER_DELAYS_MS} />
            <SelectField label="Response" name="routerFailure" options={OPTIONS.ROUTER_FAILURES} />
          </fieldset>
        </Section>
        <Section title={isKeptAwake ? 'phone · kept awake' : 'phone'}>
          <SelectField label="Screen size" name="phoneModel" options={OPTIONS.PHONE_SIZES} />
          <SelectField label="Text size" name="fontScale" options={OPTIONS.FONT_SCALES} />
          <SwitchField label="On-screen keyboard" name="hasKeyboard" />
          <SwitchField label="Lock the screen" name="isForeground" isInverted />
        </Section>
        <Section title="data">
          <SelectField label="Database" name="databaseFault" options={OPTIONS.DATABASE_FAULTS} />
          <SelectField label="Reads hang" name="blockedStore" options={OPTIONS.BLOCKED_STORES} />
          <ActionButton label="Skip onboarding" action={actions.skipOnboarding} />
          <ActionButton label="Add sample history" action={() => actions.addSampleHistory()} />
          <ActionButton label="Reset everything" action={actions.reset} />
        </Section>
      </div>
      <p>map data © OpenStreetMap contributors</p>
    </aside>
  );
}
