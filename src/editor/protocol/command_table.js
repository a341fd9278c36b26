// Every command of the toolbar, the menus and the keyboard shortcuts.
//
// `icon` is a name known to the Icon component and `shortcut` is in CodeMirror's
// key notation. The page runs PAGE_COMMANDS; it forwards the shortcuts of
// HOST_COMMANDS in a `commandRequested` message.

const HEADING_COMMANDS = Object.fromEntries(
  [1, 2, 3, 4, 5, 6].map(level => [
    `heading${level}`,
    {
      label: `Heading ${level}`,
      icon: `heading-${level}`,
      shortcut: `Mod-${level}`,
    },
  ]),
);

export const PAGE_COMMANDS = {
  bold: {label: 'Bold', icon: 'bold', shortcut: 'Mod-b'},
  italic: {label: 'Italic', icon: 'italic', shortcut: 'Mod-i'},
  link: {label: 'Link', icon: 'link', shortcut: 'Mod-k'},
  highlight: {label: 'Highlight', icon: 'highlighter', shortcut: 'Mod-Shift-h'},
  strikethrough: {label: 'Strikethrough', icon: 'strikethrough'},
  ...HEADING_COMMANDS,
  bulletList: {label: 'List', icon: 'list'},
  orderedList: {label: 'Numbered list', icon: 'list-ordered'},
  task: {label: 'Task', icon: 'list-todo'},
  quote: {label: 'Quote', icon: 'text-quote'},
  code: {label: 'Code', icon: 'code', shortcut: 'Mod-e'},
  table: {label: 'Table', icon: 'table'},
  footnote: {label: 'Footnote', icon: 'superscript'},
  tag: {label: 'Tag', icon: 'hash'},
  indent: {label: 'Indent', icon: 'list-indent-increase', shortcut: 'Mod-]'},
  outdent: {label: 'Outdent', icon: 'list-indent-decrease', shortcut: 'Mod-['},
  undo: {label: 'Undo', icon: 'undo-2', shortcut: 'Mod-z'},
  redo: {label: 'Redo', icon: 'redo-2', shortcut: 'Mod-Shift-z'},
};

export const HOST_COMMANDS = {
  insertImage: {label: 'Insert picture', icon: 'image'},
  find: {label: 'Find and Replace', icon: 'search', shortcut: 'Mod-f'},
  showRaw: {label: 'Raw', icon: 'code', shortcut: 'Mod-Alt-1'},
  showDual: {label: 'Dual', icon: 'columns-2', shortcut: 'Mod-Alt-2'},
  showFormatted: {label: 'Formatted', icon: 'type', shortcut: 'Mod-Alt-3'},
  toggleParagraphFocus: {label: 'Focus on Paragraph', icon: 'pilcrow'},
  toggleSentenceFocus: {label: 'Focus on Sentence', icon: 'focus'},
  toggleTypewriter: {label: 'Typewriter', icon: 'text-cursor'},
  toggleComposition: {
    label: 'Composition',
    icon: 'maximize-2',
    shortcut: 'Mod-Shift-f',
  },
  quickOpen: {label: 'Quick Open', icon: 'zap', shortcut: 'Mod-o'},
  showDashboard: {label: 'Dashboard', icon: 'gauge', shortcut: 'Mod-Shift-d'},
  saveVersion: {label: 'Save Version', icon: 'save', shortcut: 'Mod-s'},
  showVersions: {label: 'Versions', icon: 'history'},
  showExport: {label: 'Export', icon: 'share', shortcut: 'Mod-Shift-e'},
};

export const COMMANDS = {...PAGE_COMMANDS, ...HOST_COMMANDS};
