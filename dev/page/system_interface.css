/* The stand-ins for the system's alerts, menus, toasts and date picker. */
[data-appearance='light'] {
  --surface: rgb(249 249 249 / 92%);
  --label: #111;
  --separator: rgb(60 60 67 / 20%);
  --fill: rgb(118 118 128 / 14%);
  --tint: #0062d6;
  --destructive: #d0021b;
  color-scheme: light;
}

[data-appearance='dark'] {
  --surface: rgb(46 47 51 / 94%);
  --label: #fff;
  --separator: rgb(255 255 255 / 16%);
  --fill: rgb(140 140 150 / 24%);
  --tint: #5aaaff;
  --destructive: #ff7a72;
  color-scheme: dark;
}

.system-surface {
  box-sizing: border-box;
  padding: 0;
  border: 0;
  border-radius: 14px;
  outline: none;
  background: var(--surface);
  backdrop-filter: blur(30px) saturate(1.6);
  color: var(--label);
  font: 16px/21px var(--system-font);
  overflow-wrap: anywhere;
  animation: system-appear 140ms ease-out;
}

:where(.system-surface button) {
  min-height: 44px;
  border: 0;
  outline: none;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.system-surface
  button:is(:enabled:active, :focus-visible, [data-active='true']) {
  background: var(--fill);
}

@media (hover: hover) {
  .system-surface button:enabled:hover {
    background: var(--fill);
  }
}

.system-surface button[data-style='destructive'] {
  color: var(--destructive);
}

.system-surface button:disabled {
  opacity: 0.4;
  cursor: default;
}

.system-dialog {
  width: 280px;
  text-align: center;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 32%);
}

.system-dialog header {
  padding: 20px 16px;
}

.system-dialog h2 {
  margin: 0;
  font-size: 17px;
  font-weight: 600;
  line-height: 22px;
}

.system-dialog p {
  margin: 4px 0 0;
  font-size: 13px;
  line-height: 18px;
  white-space: pre-line;
}

.system-dialog footer {
  display: grid;
}

.system-dialog footer[data-layout='row'] {
  grid-template-columns: 1fr 1fr;
}

.system-dialog button {
  padding: 10px 8px;
  border-top: 1px solid var(--separator);
  color: var(--tint);
  font-size: 17px;
}

.system-dialog [data-layout='row'] button + button {
  border-left: 1px solid var(--separator);
}

.system-dialog button[data-style='cancel'] {
  font-weight: 600;
}

.system-menu-backdrop {
  position: fixed;
  z-index: 100000;
  inset: 0;
}

.system-menu {
  position: fixed;
  width: 254px;
  max-height: calc(100% - 16px);
  overflow-y: auto;
  box-shadow: 0 0 0 0.5px var(--separator), 0 10px 44px rgb(0 0 0 / 24%);
}

.system-menu button {
  display: flex;
  width: 100%;
  align-items: center;
  gap: 8px;
  padding: 10px 16px;
  text-align: start;
}

.system-menu button + button {
  box-shadow: inset 0 1px var(--separator);
}

.system-menu button[data-style='parent'] {
  font-weight: 600;
}

.system-menu svg {
  flex: none;
}

.system-menu-state {
  display: flex;
  width: 16px;
  flex: none;
  margin-inline-start: -6px;
}

.system-menu-label {
  flex: 1;
}

.system-menu-section + .system-menu-section {
  border-top: 7px solid var(--fill);
}

.system-toast {
  position: fixed;
  z-index: 99999;
  inset: auto 0 96px;
  width: fit-content;
  max-width: min(420px, 100% - 48px);
  margin: auto;
  padding: 11px 20px;
  border-radius: 22px;
  box-shadow: 0 0 0 0.5px var(--separator), 0 6px 24px rgb(0 0 0 / 20%);
  font-size: 15px;
  font-weight: 500;
  text-align: center;
  pointer-events: none;
}

.system-date-picker {
  box-sizing: border-box;
  height: 44px;
  padding: 0 10px;
  border: solid transparent;
  border-width: 4px 0;
  border-radius: 8px / 12px;
  background: var(--fill) padding-box;
  color: var(--label);
  font: 16px var(--system-font);
}

@keyframes system-appear {
  from {
    opacity: 0;
  }
}
