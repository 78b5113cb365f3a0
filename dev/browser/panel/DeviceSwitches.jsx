import {readSwitch, writeSwitch} from '../switches';

const SWITCH_LABELS = {
  offline: 'Offline',
  cameraDenied: 'Camera access denied',
  photosDenied: 'Photo access denied',
};

export default function DeviceSwitches() {
  return (
    <section>
      <h2>Phone</h2>
      <p>
        Scroll up at the top of a list to refresh it. Pushes show as banners.
      </p>
      {Object.entries(SWITCH_LABELS).map(([name, label]) => (
        <label key={name}>
          {label}
          <input
            type="checkbox"
            defaultChecked={readSwitch(name)}
            onChange={event => writeSwitch(name, event.target.checked)}
          />
        </label>
      ))}
    </section>
  );
}
