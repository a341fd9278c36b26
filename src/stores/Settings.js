import {flow, getRoot, getSnapshot, types} from 'mobx-state-tree';
import {loadSettings, saveSettings} from '../database/settings';
import {FONTS} from '../theme/fonts';
import {adaptColor} from '../theme/swatches';
import {resolveTheme, THEMES} from '../theme/themes';
import {
  COLOR_ELEMENTS,
  formatSetting,
  NUMBER_SETTINGS,
  parseHexColor,
  parseSetting,
} from '../utils/setting_rules';

const Settings = types
  .model('Settings', {
    theme: types.optional(types.enumeration(Object.keys(THEMES)), 'default'),
    font: types.optional(types.enumeration(Object.keys(FONTS)), 'literata'),
    size: 17,
    lineSpacing: 1.6,
    columnWidth: 68,
    // Hex overrides by element: heading, link, quote, code and table.
    colors: types.frozen({}),
    wpm: 230,
    exportStyle: 'clean',
    exportFormat: 'pdf',
    paperSize: 'a4',
  })
  .views(self => ({
    get resolvedTheme() {
      return resolveTheme(self.theme, getRoot(self).layout.colorScheme);
    },

    get elementColors() {
      const {isDark} = self.resolvedTheme;
      return Object.fromEntries(
        Object.entries(self.colors).map(([element, color]) => [
          element,
          adaptColor(color, isDark),
        ]),
      );
    },

    getElementColor(element) {
      const {token} = COLOR_ELEMENTS[element];
      return self.elementColors[element] ?? self.resolvedTheme.colors[token];
    },

    // The payload of the editor page's setAppearance message.
    get appearance() {
      return {
        ...self.resolvedTheme,
        elementColors: self.elementColors,
        fontId: self.font,
        size: Math.round(self.size * getRoot(self).layout.fontScale),
        lineSpacing: self.lineSpacing,
        columnWidth: self.columnWidth,
        isMotionReduced: getRoot(self).layout.isMotionReduced,
      };
    },
  }))
  .actions(self => ({
    loadSettings: flow(function* () {
      Object.assign(self, yield loadSettings(getRoot(self).database));
    }),

    // Applies the changes without storing them, as a slider does while it moves.
    previewSettings(changes) {
      Object.assign(self, changes);
    },

    updateSettings(changes) {
      const root = getRoot(self);
      self.previewSettings(changes);
      saveSettings(root.database, getSnapshot(self)).catch(error =>
        root.reportError(error, "Couldn't save your settings"),
      );
    },

    // A null color restores the theme's.
    setElementColor(element, color) {
      const entries = Object.entries({...self.colors, [element]: color});
      self.updateSettings({
        colors: Object.fromEntries(
          entries.filter(([, value]) => value !== null),
        ),
      });
    },

    promptForColor(element) {
      getRoot(self).prompt.askForText({
        title: COLOR_ELEMENTS[element].label,
        label: 'Hex colour',
        initialText: self.getElementColor(element),
        confirmLabel: 'Set',
        submitText(text) {
          const color = parseHexColor(text);
          if (color === null) {
            return 'Enter a colour like #1F56B3';
          }
          self.setElementColor(element, color);
          return null;
        },
      });
    },

    promptForNumber(name) {
      const {label, unit, min, max, decimalCount} = NUMBER_SETTINGS[name];
      const range = `${formatSetting(name, min)} to ${formatSetting(
        name,
        max,
      )}`;
      getRoot(self).prompt.askForText({
        title: label,
        message: unit,
        label: `From ${range}`,
        initialText: formatSetting(name, self[name]),
        inputMode: decimalCount === 0 ? 'numeric' : 'decimal',
        confirmLabel: 'Set',
        submitText(text) {
          const value = parseSetting(name, text);
          if (value === null) {
            return `Enter a number from ${range}`;
          }
          self.updateSettings({[name]: value});
          return null;
        },
      });
    },

    // The font follows the theme, unless the user has chosen another.
    selectTheme(theme) {
      const hasThemeFont = self.font === THEMES[self.theme].fontId;
      self.updateSettings({
        theme,
        font: hasThemeFont ? THEMES[theme].fontId : self.font,
      });
    },
  }));

export default Settings;
