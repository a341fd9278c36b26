const THEME_NAMES = [
  'Default',
  'Sepia',
  'Paper',
  'Graphite',
  'Solarized',
  'Typewriter',
];

function createPageScene(name, buttonNames, expectedText, options) {
  return {
    name,
    async runSteps(app) {
      for (const buttonName of ['Settings', ...buttonNames]) {
        await app.tapButton(buttonName);
      }
      await app.waitForText(expectedText);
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
  createPageScene('settings_main', [], 'Line spacing', {checksLayout: true}),
  createPageScene('settings_font', [/^Font/], 'Text font'),
  createPageScene('settings_colors', ['Colours'], 'Reset Colours', {
    checksLayout: true,
  }),
  createPageScene('settings_reading_speed', [/^Reading speed/], 'From 50'),
  createPageScene(
    'settings_shortcuts',
    ['Keyboard Shortcuts'],
    'hardware keyboard',
  ),
  createPageScene('settings_about', ['About'], 'Privacy'),
  createPageScene('settings_licenses', ['About', 'Licences'], 'OFL-1.1'),
  ...THEME_NAMES.flatMap(createThemeScenes),
];
