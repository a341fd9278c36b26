// The whole app from the real index.js, with only the native libraries faked.
import {render, screen} from '@testing-library/react-native';
import {AppRegistry} from 'react-native';
import {createFakeEditorPage} from '../fakes/editor_page';
import {installNativeFakes} from '../fakes/native/install';
import {createFakeWebView, MenuView} from '../fakes/views';
import {
  advanceTime,
  enterText,
  performAction,
  PHONE_WINDOW,
  pressButton,
  selectMenuItem,
  setWindowSize,
} from '../support/interactions';

async function launchApp(getRoot) {
  const Root = getRoot();
  render(<Root />);
  await advanceTime(0);
}

// index.js builds its services once, so one test walks the whole flow.
it('chooses a directory, writes, searches, exports and relaunches', async () => {
  jest.useFakeTimers();
  await setWindowSize(PHONE_WINDOW);
  const editorPage = createFakeEditorPage();
  const phone = installNativeFakes({
    views: {WebView: createFakeWebView(editorPage), MenuView},
  });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [[appName, getRoot]] = registerComponent.mock.calls;
  expect(appName).toBe('Deckle');
  await launchApp(getRoot);

  await pressButton('Choose a Folder');
  await pressButton('New sheet');
  await enterText('Name', 'C# 100%');
  await pressButton('Create');
  await performAction(() => editorPage.appendText('The ferry left.'));
  await advanceTime(1000);
  expect(phone.files.listFilePaths()).toEqual(['C# 100%.md']);
  expect(phone.files.getFileText('C# 100%.md')).toBe('The ferry left.');

  await selectMenuItem('More', 'Export');
  await pressButton('Export PDF');
  expect(phone.pdfJobs[0].html).toContain('The ferry left.');
  expect(phone.sharedFiles).toHaveLength(1);

  screen.unmount();
  await launchApp(getRoot);
  await enterText('Search', 'erry');
  await pressButton('C# 100%');
  expect(editorPage.getText()).toBe('The ferry left.');
});
