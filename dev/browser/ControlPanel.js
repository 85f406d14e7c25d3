import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { getCurrentStop } from '../../models/stopLifecycle.js';
import { DEMO_ACCOUNT } from '../demoAccount.js';
import { callControlApi, getOrigin } from '../environment/addresses.js';
import { simulation } from './simulation.js';

const CLOCK_STEPS = {
  '+30 s': 30000,
  '+2 min': 120000,
  '+10 min': 600000,
  '+1 h': 3600000,
  '+1 day': 86400000,
};
const ACCESS_OPTIONS = {
  granted: 'Granted',
  denied: 'Denied',
  coarse: 'Approximate only',
  disabled: 'Services off',
  browser: "Browser's own",
};
const SERVER_MODES = {
  none: 'Working',
  error: 'Errors (503)',
  stall: 'Stalled',
  'drop-response': 'Loses responses',
};
const PROVIDER_MODES = { accept: 'Accepts', refuse: 'Refuses', error: 'Errors' };

function Setting({ label, name }) {
  const value = useStore(simulation, (state) => state[name]);
  const setValue = (newValue) => simulation.setState({ [name]: newValue });
  const [draftText, setDraftText] = useState(null);

  function handleNumberChange({ target }) {
    setDraftText(target.value);
    if (Number.isFinite(target.valueAsNumber)) setValue(target.valueAsNumber);
  }

  return (
    <label>
      {label}
      {typeof value === 'boolean' ? (
        <input type="checkbox" checked={value} onChange={({ target }) => setValue(target.checked)} />
      ) : (
        <input
          type="number"
          step="any"
          value={draftText ?? value}
          onChange={handleNumberChange}
          onBlur={() => setDraftText(null)}
        />
      )}
    </label>
  );
}

const Choice = ({ label, options, value, onChange }) => (
  <label>
    {label}
    <select value={value} onChange={({ target }) => onChange(target.value)}>
      {Object.entries(options).map(([optionValue, text]) => (
        <option key={optionValue} value={optionValue}>
          {text}
        </option>
      ))}
    </select>
  </label>
);

function ServerMode({ port, ...choiceProps }) {
  const url = `${getOrigin(port)}/control`;
  const [state, setState] = useState({ mode: '' });
  useEffect(() => {
    callControlApi(url).then(setState);
  }, [url]);
  return (
    <Choice
      {...choiceProps}
      value={state.mode}
      onChange={(mode) => callControlApi(url, mode).then(setState)}
    />
  );
}

function moveToCurrentStation() {
  const { surveys = {}, stopsBySurveyId } =
    window.pipitpoint.stores.account.getState().session?.stores.surveys.getState() ?? {};
  const survey = Object.values(surveys).findLast(({ status }) => status === 'in_progress');
  if (survey) simulation.setState({ ...getCurrentStop(stopsBySurveyId[survey.id]).stationPosition });
}

export function ControlPanel({ ports }) {
  const { clockOffsetMs, locationAccess } = useStore(simulation);

  function setLocationAccess(value) {
    simulation.setState({ locationAccess: value });
    // The location adapter is chosen at start-up.
    if ([value, locationAccess].includes('browser')) window.location.reload();
  }

  return (
    <div className="panel">
      <p>
        Create an account, or use <code>{DEMO_ACCOUNT.email}</code> with <code>{DEMO_ACCOUNT.password}</code>.
        Reloading the page restarts the app.
      </p>
      <fieldset>
        <legend>Phone</legend>
        <Setting label="Airplane mode" name="isAirplaneMode" />
        <Setting label="Storage writes fail" name="failsStorageWrites" />
      </fieldset>
      <fieldset>
        <legend>GPS</legend>
        <Choice
          label="Permission"
          options={ACCESS_OPTIONS}
          value={locationAccess}
          onChange={setLocationAccess}
        />
        <Setting label="Signal" name="hasGpsSignal" />
        <Setting label="GPS latitude" name="lat" />
        <Setting label="GPS longitude" name="lng" />
        <Setting label="Accuracy (m)" name="accuracyM" />
        <Setting label="Facing (°)" name="heading" />
        <button onClick={moveToCurrentStation}>Move to the current station</button>
      </fieldset>
      <fieldset>
        <legend>
          Clock ({clockOffsetMs === 0 ? 'real time' : `${formatDistanceStrict(0, clockOffsetMs)} ahead`})
        </legend>
        {Object.entries({ ...CLOCK_STEPS, Reset: -clockOffsetMs }).map(([label, stepMs]) => (
          <button key={label} onClick={() => simulation.setState({ clockOffsetMs: clockOffsetMs + stepMs })}>
            {label}
          </button>
        ))}
      </fieldset>
      <fieldset>
        <legend>Servers</legend>
        <ServerMode label="Database" port={ports.faultProxy} options={SERVER_MODES} />
        <ServerMode label="Checklist service" port={ports.provider} options={PROVIDER_MODES} />
        <a href={getOrigin(ports.provider)} target="_blank" rel="noreferrer">
          What the checklist service received
        </a>
      </fieldset>
    </div>
  );
}
