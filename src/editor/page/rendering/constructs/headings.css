.cm-editor .cm-line.md-heading {
  padding-block: 0.45em 0.1em;
  color: var(--color-heading, var(--color-text));
  font-family: var(--font-heading);
  font-style: normal;
  font-weight: 700;
  line-height: 1.25;
  letter-spacing: -0.012em;
}
.md-heading-1 {
  font-size: 1.62em;
}
.md-heading-2 {
  font-size: 1.24em;
}
.md-heading-3 {
  font-size: 1.1em;
}
.md-heading-4 {
  font-size: 1em;
}
.md-heading-5 {
  font-size: 0.92em;
}
.cm-editor .cm-line.md-heading-6 {
  color: var(--color-heading, var(--color-secondary-text));
  font-size: 0.86em;
}
.md-heading .md-marker {
  font-weight: 400;
}
.md-heading-underline {
  font-family: var(--font-mono);
  font-variant-ligatures: none;
  font-size: 0.7em;
  line-height: 0.7;
}
