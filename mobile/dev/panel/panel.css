.panel {
  flex: 0 1 640px;
  box-sizing: border-box;
  max-height: 100%;
  padding: 24px;
  overflow-y: auto;

  header {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    margin-bottom: 14px;
  }

  h2 {
    margin: 0;
    font: 22px BricolageGrotesque-Bold;
    letter-spacing: -0.03em;
  }

  h3,
  p,
  code {
    margin: 0;
    color: var(--caption);
    font: 12px/20px JetBrainsMono-Regular;
  }

  a {
    color: inherit;
  }

  section {
    margin-bottom: 12px;
    padding: 12px 16px;
    border-radius: 18px;
    background: var(--card);
    break-inside: avoid;
  }

  fieldset {
    margin: 0;
    padding: 0;
    border: 0;
  }

  :disabled label,
  button:disabled {
    opacity: 0.45;
  }

  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    height: 36px;
  }

  select,
  button,
  input:not([role='switch']) {
    box-sizing: border-box;
    width: 136px;
    height: 30px;
    padding: 0 8px;
    border: 0;
    border-radius: 9px;
    background: var(--field);
    color: inherit;
    font: inherit;
  }

  button {
    width: 100%;
    margin: 3px 0;
    font-family: BricolageGrotesque-SemiBold;
    cursor: pointer;
  }

  [role='switch'] {
    width: 38px;
    height: 22px;
    margin: 0;
    border-radius: 11px;
    background: radial-gradient(circle, white 8.5px, transparent 9.5px) left / 22px no-repeat;
    background-color: light-dark(#c3ccc7, #475157);
    transition: background 120ms;
    cursor: pointer;
    appearance: none;
  }

  [role='switch']:checked {
    background-color: var(--accent);
    background-position: right;
  }
}

.panel-sections {
  columns: 270px;
  column-gap: 12px;
}

.event-log {
  max-height: 100px;
  margin: 0;
  padding: 0;
  overflow-y: auto;

  li {
    display: grid;
    grid-template-columns: 72px 1fr;
    align-items: baseline;
    margin-top: 4px;
  }
}

@media (width >= 860px) {
  .panel header a {
    display: none;
  }
}
