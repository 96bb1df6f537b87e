.simulator-desktop {
  display: flex;
  align-items: center;
  justify-content: center;
  background: #e6e9f0;
}
.simulator-desktop iframe {
  flex: none;
  width: 100vw;
  height: 100vh;
  border: 0;
  background: #0f131c;
}

#simulator {
  color: #171b25;
  font:
    14px/20px system-ui,
    sans-serif;
}
#simulator aside {
  position: fixed;
  z-index: 10000;
  inset: 0 0 0 auto;
  box-sizing: border-box;
  width: 340px;
  max-width: 100vw;
  padding: 16px;
  overflow-y: auto;
  background: #e6e9f0;
}
#simulator header,
#simulator label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 36px;
}
#simulator h1 {
  margin: 0;
  font-size: 18px;
}
#simulator h2 {
  margin: 16px 0 6px;
  color: #50576a;
  font-size: 12px;
  letter-spacing: 0.06em;
  text-transform: uppercase;
}
#simulator button,
#simulator select {
  padding: 5px 12px;
  border: 0;
  border-radius: 8px;
  background: #dbe6ff;
  color: #0047b3;
  font: inherit;
  cursor: pointer;
}
#simulator input {
  width: 18px;
  height: 18px;
  accent-color: #0066ff;
}
#simulator .card {
  display: block;
  margin-top: 6px;
  padding: 6px 14px;
  border-radius: 14px;
  background: #ffffff;
}
#simulator .hint {
  margin: 0;
  color: #50576a;
}
#simulator .url {
  padding-block: 12px;
  color: #0047b3;
  font:
    12px/18px ui-monospace,
    monospace;
  overflow-wrap: anywhere;
}
#simulator .notification {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  padding-block: 12px;
}
#simulator .content {
  display: grid;
  width: 100%;
  padding: 0;
  background: none;
  color: inherit;
  text-align: start;
}

/* Narrower than the app's screen margin, so it covers no control. */
#simulator .handle {
  position: fixed;
  z-index: 10000;
  top: 40%;
  right: 0;
  width: 10px;
  height: 64px;
  padding: 0;
  border-radius: 8px 0 0 8px;
  background: #9da2b4;
}
#simulator.automated .handle {
  opacity: 0;
}

@media (min-width: 860px) {
  .simulator-desktop {
    gap: 32px;
  }
  .simulator-desktop iframe {
    width: 390px;
    height: min(844px, 100vh - 48px);
    border: 10px solid #04060b;
    border-radius: 36px;
    box-shadow: 0 20px 60px rgba(15, 19, 28, 0.35);
  }
  .simulator-desktop #simulator aside {
    position: static;
    height: min(864px, 100vh);
  }
}
