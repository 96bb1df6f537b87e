import xor from 'lodash/xor';
import { useStore } from 'zustand';

import { listNavigationApps } from '@/lib/navigationApps';

import type { SimulatedPhone } from '../browser/simulatedPhone';
import type { PhoneState } from '../phone/phoneState';

const PLATFORM_LABELS = { ios: 'iOS', android: 'Android' };
const NOTIFICATION_LABELS = { undetermined: 'Not asked yet', granted: 'Allowed', denied: 'Denied' };
const LOCATION_LABELS = {
  undetermined: 'Not asked yet',
  granted: 'Always',
  approximate: 'Always, approximate',
  foregroundOnly: 'While using the app',
  denied: 'Denied',
  servicesOff: 'Location services off',
};

interface SelectRowProps<Value extends string> {
  label: string;
  optionLabels: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
}

function SelectRow<Value extends string>(props: SelectRowProps<Value>) {
  const { label, optionLabels, value, onChange } = props;
  return (
    <label>
      {label}
      <select value={value} onChange={(event) => onChange(event.target.value as Value)}>
        {Object.entries<string>(optionLabels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}

function SwitchRow({ label, isOn, onToggle }: { label: string; isOn: boolean; onToggle(): void }) {
  return (
    <label>
      {label}
      <input type="checkbox" role="switch" checked={isOn} onChange={onToggle} />
    </label>
  );
}

export function PhoneSettings({ phone }: { phone: SimulatedPhone }) {
  const state = useStore(phone);

  /** On a phone the driver leaves the app to make this change, and then returns. */
  function changeSystemSetting(changes: Partial<PhoneState>): void {
    phone.setState({ ...changes, isForeground: false });
    phone.setState({ isForeground: state.isForeground });
  }

  function changePlatform(os: PhoneState['os']): void {
    phone.setState({ os });
    location.reload();
  }

  return (
    <>
      <h2>Phone</h2>
      <div className="card">
        <SelectRow
          label="Platform"
          optionLabels={PLATFORM_LABELS}
          value={state.os}
          onChange={changePlatform}
        />
        <SwitchRow
          label="Airplane mode"
          isOn={!state.isOnline}
          onToggle={() => phone.setState({ isOnline: !state.isOnline })}
        />
        <SwitchRow
          label="App in the background"
          isOn={!state.isForeground}
          onToggle={() => phone.setState({ isForeground: !state.isForeground })}
        />
        <SwitchRow
          label="Drive the route while sharing"
          isOn={state.isDriving}
          onToggle={() => phone.setState({ isDriving: !state.isDriving })}
        />
      </div>
      <h2>Permissions</h2>
      <div className="card">
        <SelectRow
          label="Location"
          optionLabels={LOCATION_LABELS}
          value={state.locationAccess}
          onChange={(locationAccess) => changeSystemSetting({ locationAccess })}
        />
        <SelectRow
          label="Notifications"
          optionLabels={NOTIFICATION_LABELS}
          value={state.notificationPermission}
          onChange={(notificationPermission) => changeSystemSetting({ notificationPermission })}
        />
      </div>
      <h2>Installed map apps</h2>
      <div className="card">
        {listNavigationApps(state).map(({ id, name }) => (
          <SwitchRow
            key={id}
            label={name}
            isOn={state.installedApps.includes(id)}
            onToggle={() => changeSystemSetting({ installedApps: xor(state.installedApps, [id]) })}
          />
        ))}
      </div>
    </>
  );
}
