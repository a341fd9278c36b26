const THEME_NAMES = [
  'Default',
  'Sepia',
  'Paper',
  'Graphite',
  'Solarized',
  'Typewriter',
];

function createPageScene(name, buttonNames, options) {
  return {
    name,
    async runSteps(app) {
      for (const buttonName of ['Settings', ...buttonNames]) {
        await app.tapButton(buttonName);
      }
    },
    ...options,
  };
}

async function selectTheme(app, themeName) {
  await app.waitForLibrary();
  await app.tapButton('Settings');
  await app.tapControl('radio', themeName);
  await app.tapButton('Done');
}

// On a tablet, the editor's scene shows the Library too.
function createThemeScenes(themeName) {
  const prefix = `theme_${themeName.toLowerCase()}`;
  return [
    {
      name: `${prefix}_library`,
      formFactor: 'phone',
      runSteps: app => selectTheme(app, themeName),
    },
    {
      name: `${prefix}_editor`,
      async runSteps(app) {
        await selectTheme(app, themeName);
        await app.openSheet();
      },
    },
  ];
}

module.exports = [
  createPageScene('settings_main', [], {checksLayout: true}),
  createPageScene('settings_font', [/^Font/]),
  createPageScene('settings_colors', ['Colours'], {checksLayout: true}),
  createPageScene('settings_reading_speed', [/^Reading speed/]),
  createPageScene('settings_shortcuts', ['Keyboard Shortcuts']),
  createPageScene('settings_about', ['About']),
  createPageScene('settings_licenses', ['About', 'Licences']),
  ...THEME_NAMES.flatMap(createThemeScenes),
];
