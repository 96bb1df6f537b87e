import { useState } from 'react';
import { useStore } from 'zustand';

import type { SimulatedPhone } from '../browser/simulatedPhone';
import { NotificationList } from './NotificationList';
import { PhoneSettings } from './PhoneSettings';

interface SimulatorPanelProps {
  phone: SimulatedPhone;
  isInitiallyOpen: boolean;
}

function LastOpenedUrl({ phone }: { phone: SimulatedPhone }) {
  const url = useStore(phone, ({ openedUrls }) => openedUrls.at(-1));
  if (!url) return <p className="hint">Navigate and Call show their link here.</p>;
  return (
    <a className="card url" href={url} target="_blank" rel="noreferrer">
      {url}
    </a>
  );
}

/** Shows and controls the parts of a phone that are outside the app. */
export function SimulatorPanel({ phone, isInitiallyOpen }: SimulatorPanelProps) {
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);
  if (!isOpen) {
    return <button className="handle" title="Simulator" onClick={() => setIsOpen(true)} />;
  }

  return (
    <aside aria-label="Simulated phone">
      <header>
        <h1>Simulated phone</h1>
        <button onClick={() => setIsOpen(false)}>Hide</button>
      </header>
      <h2>Notifications</h2>
      <NotificationList phone={phone} />
      <h2>Last opened link</h2>
      <LastOpenedUrl phone={phone} />
      <PhoneSettings phone={phone} />
    </aside>
  );
}
