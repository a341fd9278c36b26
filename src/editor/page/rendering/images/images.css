.md-image {
  display: inline-block;
  max-width: calc(100% - 1px);
  margin-block: 4px;
  vertical-align: bottom;
  -webkit-touch-callout: none;
}
.md-image > img {
  display: block;
  width: 100%;
  height: auto;
  border-radius: min(8px, 3%);
}
.md-image.is-selected {
  outline: 2px solid var(--color-accent);
}
.md-image.is-selected > img {
  border-radius: 0;
}

/* One width, whatever the length of the file name. */
.md-image:not([data-status='loading']):has(> .md-image-placeholder) {
  width: 20em;
}
.md-image-placeholder {
  display: grid;
  grid-template-columns: 24px minmax(0, 1fr);
  gap: 1px 12px;
  align-items: center;
  padding: 10px 14px;
  border: 1px dashed var(--color-border);
  border-radius: 10px;
  background: var(--color-code);
  font: 400 calc(var(--font-size) * 0.76) / 1.35 var(--font-heading);
  letter-spacing: 0;
}
.md-image-placeholder::before {
  content: '';
  grid-row: span 2;
  height: 24px;
  background: var(--color-secondary-text);
  mask: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='%23000' stroke-width='1.6' stroke-linecap='round' stroke-linejoin='round'%3E%3Crect x='3' y='4' width='18' height='16' rx='2.5'/%3E%3Cpath d='M3 17l5-5 5 5 3-3 5 4M2 2l20 20'/%3E%3C/svg%3E");
}
[data-status='loading'] > .md-image-placeholder::before {
  mask: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 24 24' fill='none' stroke='%23000' stroke-width='1.6' stroke-linecap='round' stroke-linejoin='round'%3E%3Crect x='3' y='4' width='18' height='16' rx='2.5'/%3E%3Cpath d='M3 17l5-5 5 5 3-3 5 4'/%3E%3C/svg%3E");
}
.md-image-title {
  color: var(--color-text);
  font-weight: 600;
}
.md-image-detail {
  overflow: hidden;
  color: var(--color-secondary-text);
  text-overflow: ellipsis;
  white-space: nowrap;
}
