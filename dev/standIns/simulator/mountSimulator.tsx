import { createRoot } from 'react-dom/client';

import type { SimulatedPhone } from '../browser/simulatedPhone';
import './simulator.css';
import { SimulatorPanel } from './SimulatorPanel';

/** The same query is in simulator.css. */
const WIDE_WINDOW_QUERY = '(min-width: 860px)';
const PANEL_ELEMENT_ID = 'simulator';

export function needsPhoneFrame(): boolean {
  return window.parent === window && matchMedia(WIDE_WINDOW_QUERY).matches;
}

/** Loads this page again in an iframe, so that the app's window, modals included, is phone-sized. */
export function mountPhoneFrame(): void {
  const frame = document.createElement('iframe');
  frame.title = 'Curbline';
  frame.src = location.href;
  document.body.className = 'simulator-desktop';
  document.body.replaceChildren(frame);
}

/** Mounts the panel in the top document, replacing the one from before a reload of the iframe. */
export function mountSimulatorPanel(phone: SimulatedPhone): void {
  const topDocument = window.parent.document;
  topDocument.getElementById(PANEL_ELEMENT_ID)?.remove();
  const container = topDocument.body.appendChild(topDocument.createElement('div'));
  container.id = PANEL_ELEMENT_ID;
  // Keeps the panel's handle out of automated screenshots.
  container.classList.toggle('automated', navigator.webdriver);
  createRoot(container).render(
    <SimulatorPanel phone={phone} isInitiallyOpen={window.parent !== window} />,
  );
}
