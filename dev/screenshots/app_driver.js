const fs = require('node:fs');
const path = require('node:path');

const MAIN_SHEET_NAME = 'The Lighthouse Road';
const MAIN_SHEET_PATH = `Novel/Part One/${MAIN_SHEET_NAME}.md`;

// The steps that scenes are written in. They act as a user does, by role and name.
function createAppDriver(preview, device) {
  const {page, editorFrame} = preview;
  const sheetText = editorFrame.getByRole('textbox').first();
  // A modal screen comes after the screens that it covers.
  const getControl = (role, name) =>
    page.getByRole(role, {name, exact: true}).last();

  const app = {
    ...preview,
    device,
    sheetText,
    getControl,
    tapControl: (role, name) => getControl(role, name).tap(),
    tapButton: name => app.tapControl('button', name),
    fillField: (name, text) => getControl('textbox', name).fill(text),
    waitForText: text =>
      page.getByText(text).filter({visible: true}).first().waitFor(),
    addFault: name =>
      page.evaluate(faultName => window.activeFaults.add(faultName), name),
    removeLibraryFile: relativePath =>
      fs.rmSync(path.join(preview.libraryDirectory, relativePath)),

    async waitForLibrary() {
      await app.waitForText(/\d words/);
      await page
        .getByText(/^Reading(…| sheets)/)
        .first()
        .waitFor({state: 'hidden'});
    },

    async selectMenuItem(buttonName, itemName) {
      await app.tapButton(buttonName);
      await app.tapControl('menuitem', itemName);
    },

    // The preview's menus take a right click as a long press.
    openSheetMenu: name => getControl('button', name).click({button: 'right'}),

    // The events are sent together, since a pause after the press is a long press.
    async swipeSheetLeft(name) {
      const {x, y} = await getControl('button', name).boundingBox();
      const session = await page.context().newCDPSession(page);
      const sendMouseEvent = (type, offset) =>
        session.send('Input.dispatchMouseEvent', {
          type,
          x: x + offset,
          y: y + 40,
          button: 'left',
          clickCount: 1,
        });
      await Promise.all([
        sendMouseEvent('mousePressed', 240),
        sendMouseEvent('mouseMoved', 220),
      ]);
      for (const offset of [200, 180, 160, 140]) {
        await sendMouseEvent('mouseMoved', offset);
      }
      await sendMouseEvent('mouseReleased', 140);
    },

    async openCollections() {
      if (!(await getControl('button', /^All Sheets, /).isVisible())) {
        await app.tapButton('Groups and tags');
        await getControl('button', 'Done').tap({trial: true});
      }
    },

    async selectCollection(name) {
      await app.openCollections();
      await app.tapButton(new RegExp(`${name}, \\d+ sheets?$`));
      await getControl('button', 'Done').waitFor({state: 'hidden'});
    },

    async openSheet(name = MAIN_SHEET_NAME) {
      // Cards change their height and order while the first scan runs.
      await app.waitForLibrary();
      await app.tapButton(name);
      await sheetText.waitFor();
      await getControl('button', 'More').tap({trial: true});
    },

    async showLibrary() {
      if (!device.isTablet) {
        await app.tapButton('Back');
      }
    },

    // Puts the cursor at the start of the first paragraph of the main sheet.
    async focusText() {
      await sheetText.focus();
      await page.keyboard.press('Control+Home');
      await editorFrame
        .getByText('The ferry left')
        .first()
        .tap({position: {x: 4, y: 8}});
    },

    async searchLibrary(query) {
      await getControl('searchbox', 'Search').fill(query);
    },

    // Leaves the Goal editor open, with the goal entered and not yet saved.
    async enterGoal({target, mode = 'At least', deadline}) {
      await app.selectMenuItem('More', 'Dashboard');
      await app.tapButton('Set a Goal');
      await app.fillField('Target', String(target));
      await app.tapControl('tab', mode);
      if (deadline) {
        await app.tapControl('switch', 'Deadline');
        await page.getByLabel('Date', {exact: true}).fill(deadline);
      }
    },

    async saveGoal(goal) {
      await app.enterGoal(goal);
      await app.tapButton('Save');
      await getControl('button', 'Goal').waitFor();
    },
  };
  return app;
}

module.exports = {MAIN_SHEET_NAME, MAIN_SHEET_PATH, createAppDriver};
