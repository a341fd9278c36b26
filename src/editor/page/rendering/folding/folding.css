.md-fold-anchor {
  position: relative;
  display: inline-block;
  width: 0;
  height: 0.7em;
}

/* The target fills the page's side padding, and is 44px tall. */
.md-fold-chevron {
  position: absolute;
  top: calc(50% - 22px);
  inset-inline-end: 0;
  width: 44px;
  height: 44px;
  cursor: pointer;
}
.md-fold-chevron::before {
  content: '';
  position: absolute;
  top: 14px;
  inset-inline-end: 6px;
  width: 16px;
  height: 16px;
  background: var(--color-secondary-text);
  mask: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='%23000' stroke-width='1.8' stroke-linecap='round' stroke-linejoin='round'%3E%3Cpath d='M6 9l6 6 6-6'/%3E%3C/svg%3E");
}
.md-fold-chevron[aria-expanded='false']::before {
  transform: rotate(-90deg);
}
[dir='rtl'] .md-fold-chevron[aria-expanded='false']::before {
  transform: rotate(90deg);
}

.md-fold-pill {
  position: relative;
  display: inline-block;
  margin-inline-start: 8px;
  padding: 0 9px 7px;
  border-radius: 10px;
  background: var(--color-field);
  color: var(--color-secondary-text);
  font: 700 14px/12px var(--font-heading);
  vertical-align: middle;
  cursor: pointer;
}
.md-fold-pill::after {
  content: '';
  position: absolute;
  inset: -13px -8px;
}
.md-fold-chevron:active,
.md-fold-pill:active {
  opacity: 0.5;
}
