/* A browser scrolls a hidden overflow to follow the focus; a phone does not. */
#workspace {
  overflow: clip;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

body {
  /* fonts.css defines "Segoe UI" as Inter. */
  --system-font: -apple-system, BlinkMacSystemFont, 'Segoe UI', sans-serif;
  background: #f7f5f0;
  font-family: var(--system-font);
  -webkit-font-smoothing: antialiased;
  -webkit-tap-highlight-color: transparent;
  -webkit-user-select: none;
  user-select: none;
}

@media (prefers-color-scheme: dark) {
  body {
    background: #151a22;
  }
}

#root {
  display: flex;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* React Navigation asks for system-ui, which a page cannot redefine. */
[style*='system-ui'] {
  font-family: var(--system-font) !important;
}

input:not([type='checkbox'], [type='range']),
textarea,
iframe {
  outline: none;
}

/* react-native-web's switch has a teal thumb when on; a phone's is white. */
div:has(+ input[role='switch']) {
  background-color: #fff !important;
}

#root.build-error {
  overflow: auto;
  padding: 24px;
  color: #d33;
  font: 14px/1.5 monospace;
  white-space: pre-wrap;
  -webkit-user-select: text;
  user-select: text;
}
