.mode-focus .cm-content > :not(.focused-line),
.mode-focus .dimmed-text {
  opacity: 0.32;
}

body .cm-editor.mode-composition {
  --page-padding-top: 72px;
}

/* Lets the first and the last line reach the middle of the viewport. */
body .cm-editor.mode-typewriter {
  --page-padding-top: 50vh;
  --page-padding-bottom: 50vh;
}

.mode-composition .md-fold-chevron {
  display: none;
}
