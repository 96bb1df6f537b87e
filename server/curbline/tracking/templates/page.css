:root {
  color-scheme: dark;
  --background: #0f131c;
  --background-top: #0b2e6b;
  --surface: rgb(255 255 255 / 6%);
  --border: rgb(255 255 255 / 12%);
  --text: #dfe2ef;
  --text-secondary: #c2c6d8;
  --text-muted: #9da2b4;
  --text-on-blue: #ffffff;
  /* Accents are RGB channels, so that each use can set its own opacity. */
  --blue: 0 102 255;
  --gold: 255 227 153;
  --green: 0 226 151;
  --red: 255 138 128;
}

.waiting {
  --accent: var(--gold);
}

.active {
  --accent: var(--blue);
}

.success {
  --accent: var(--green);
}

.failure {
  --accent: var(--red);
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  background: linear-gradient(var(--background-top), var(--background) 280px) no-repeat;
  background-color: var(--background);
  color: var(--text);
  font-family: -apple-system, Roboto, 'Segoe UI', Arial, sans-serif;
  line-height: 1.4;
  overflow-wrap: anywhere;
}

main {
  display: flex;
  flex-direction: column;
  gap: clamp(16px, 3.2vh, 28px);
  max-width: 460px;
  min-height: min(100svh, 860px);
  margin: 0 auto;
  padding: 20px;
}

main.centered {
  justify-content: center;
}

header,
.location-age {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 6px 12px;
}

.company {
  font-weight: 700;
}

.badge {
  padding: 3px 10px;
  border: 1px solid rgb(var(--accent) / 30%);
  border-radius: 1rem;
  background: rgb(var(--accent) / 12%);
  color: rgb(var(--accent));
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.04em;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.status {
  display: grid;
  justify-items: center;
  gap: 8px;
  color: var(--text-secondary);
  text-align: center;
  text-wrap: balance;
}

header + .status {
  margin-top: auto;
}

.status h1 {
  color: var(--text);
  font-size: clamp(1.5rem, 7.5vw, 1.875rem);
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.15;
}

.status .time {
  color: rgb(var(--gold));
  font-weight: 600;
}

.status-icon {
  display: grid;
  place-items: center;
  width: 2.5em;
  height: 2.5em;
  margin-bottom: 0.3em;
  border-radius: 50%;
  background: rgb(var(--accent));
  box-shadow: 0 6px 32px rgb(var(--accent) / 35%);
  color: var(--background);
  font-size: clamp(22px, 4vh, 34px);
}

.status-icon.active {
  color: var(--text-on-blue);
}

.progress {
  display: flex;
  gap: 4px;
  color: var(--text-muted);
  font-size: 0.75rem;
  list-style: none;
  text-align: center;
}

.progress li {
  flex: 1;
}

.progress li::before {
  content: '';
  display: block;
  height: 6px;
  margin-bottom: 8px;
  border-radius: 3px;
  background: var(--border);
}

.progress .reached::before {
  background: rgb(var(--accent));
}

.progress [aria-current] {
  color: var(--text);
  font-weight: 700;
  letter-spacing: -0.01em;
}

.live-card {
  display: grid;
  gap: clamp(12px, 2vh, 18px);
  padding: clamp(16px, 5vw, 20px);
  border: 1px solid rgb(var(--blue) / 45%);
  border-radius: 32px;
  background: linear-gradient(160deg, rgb(var(--blue) / 20%), rgb(255 255 255 / 4%) 60%);
}

.location-age,
.footnote {
  color: var(--text-muted);
  font-size: 0.8125rem;
  text-align: center;
}

.location-age .badge {
  text-transform: uppercase;
}

.figures {
  display: flex;
  color: var(--text-secondary);
  font-size: 0.875rem;
  text-align: center;
}

.figures p {
  flex: 1;
}

.figures p + p {
  border-left: 1px solid var(--border);
}

.figures strong {
  display: block;
  color: rgb(var(--gold));
  font-size: clamp(1.5rem, 7.5vw, 2rem);
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 16px;
  border: 1px solid var(--border);
  border-radius: 26px;
  background: var(--surface);
  color: var(--text);
  font-weight: 700;
  text-decoration: none;
}

.button.primary {
  border-color: transparent;
  background: rgb(var(--blue));
  box-shadow: 0 4px 20px rgb(var(--blue) / 35%);
  color: var(--text-on-blue);
}

.button:active {
  opacity: 0.75;
}

.button:focus-visible {
  outline: 2px solid var(--text);
  outline-offset: 2px;
}

.connection-notice {
  display: none;
  padding: 10px 14px;
  border-radius: 14px;
  background: rgb(var(--gold) / 12%);
  color: rgb(var(--gold));
  font-size: 0.875rem;
  text-align: center;
}

.disconnected .connection-notice {
  display: block;
}

.disconnected .location-age {
  display: none;
}

footer {
  display: grid;
  gap: 10px;
  margin-top: auto;
  text-align: center;
}

footer p {
  color: var(--text-muted);
  font-size: 0.875rem;
}
