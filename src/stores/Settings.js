import {flow, getRoot, getSnapshot, types} from 'mobx-state-tree';
import {loadSettings, saveSettings} from '../database/settings';
import {FONTS} from '../theme/fonts';
import {resolveTheme, THEMES} from '../theme/themes';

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

    // The payload of the editor page's setAppearance message.
    get appearance() {
      return {
        ...self.resolvedTheme,
        elementColors: self.colors,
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

    // The font follows the theme, unless the writer has chosen another.
    selectTheme(theme) {
      const hasThemeFont = self.font === THEMES[self.theme].fontId;
      self.updateSettings({
        theme,
        font: hasThemeFont ? THEMES[theme].fontId : self.font,
      });
    },
  }));

export default Settings;
