import {act, fireEvent, render, screen} from '@testing-library/react-native';
import App from '../../src/screens/App';
import {createFakeServices} from '../fakes/fake_services';
import {
  captureSystemListeners,
  performAction,
  PHONE_WINDOW,
  pressButton,
  setWindowSize,
} from './interactions';

async function launchApp(services) {
  render(<App services={services} />);
  await performAction(() => {});
}

async function quitApp() {
  screen.unmount();
  await act(async () => {});
}

// Renders the whole app over fakes, with `files` ({path: content}) as its library.
// `prepareServices(services)` runs before the launch.
export async function renderApp({
  files = {},
  windowSize = PHONE_WINDOW,
  shouldChooseDirectory = true,
  prepareServices,
} = {}) {
  jest.useFakeTimers();
  captureSystemListeners();
  await setWindowSize(windowSize);
  const services = createFakeServices(files);
  await prepareServices?.(services);
  await launchApp(services);
  if (shouldChooseDirectory) {
    await pressButton('Choose a Folder');
  }

  return {
    ...services,
    // A sheet's card has the sheet's name as its label.
    openSheet: pressButton,
    typeText: text => performAction(() => services.editorPage.appendText(text)),
    runShortcut: commandId =>
      performAction(() =>
        services.editorPage.sendMessage('commandRequested', {commandId}),
      ),
    answerDialog: label =>
      performAction(() => services.dialogs.answerDialog(label)),
    killWebView: () =>
      performAction(() =>
        fireEvent(
          screen.getByTestId('editorWebView', {includeHiddenElements: true}),
          'contentProcessDidTerminate',
        ),
      ),
    async relaunchApp() {
      await quitApp();
      await launchApp(services);
    },
  };
}
