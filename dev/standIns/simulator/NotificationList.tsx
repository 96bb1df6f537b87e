import { useStore } from 'zustand';

import { NOTIFICATION_BUTTONS } from '@/device/notificationButtons';

import type { SimulatedPhone } from '../browser/simulatedPhone';

export function NotificationList({ phone }: { phone: SimulatedPhone }) {
  const notifications = useStore(phone, (state) => state.notifications);
  if (notifications.length === 0) {
    return (
      <p className="hint">Go on the clock, or change the route with the app in the background.</p>
    );
  }

  return [...notifications].reverse().map(({ id, category, title, body }) => (
    <article key={id} className="card notification">
      <button className="content" onClick={() => phone.pressNotification(id)}>
        <strong>{title}</strong>
        <span>{body}</span>
      </button>
      {NOTIFICATION_BUTTONS[category].map(({ action, label }) => (
        <button key={action} onClick={() => phone.pressNotification(id, action)}>
          {label}
        </button>
      ))}
    </article>
  ));
}
