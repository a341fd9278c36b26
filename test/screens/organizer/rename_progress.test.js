import {screen} from '@testing-library/react-native';
import {delayFileCalls} from '../../support/fault_injection';
import {advanceTime, pressButton} from '../../support/interactions';
import {getLastToast, readLibrary, renameItem} from '../../support/organizing';
import {renderApp} from '../../support/render_app';

describe('a slow rename', () => {
  const files = {
    ...Object.fromEntries(
      Array.from({length: 12}, (_element, index) => [
        `S${index}.md`,
        'See [[Old]]',
      ]),
    ),
    'Old.md': '',
  };

  async function startUpdatingLinks() {
    const app = await renderApp({files});
    delayFileCalls(app, 'replaceFile', 2000);
    await renameItem('Old', 'New');
    await app.answerDialog('Update Links');
    await advanceTime(2500);
    return app;
  }

  it('shows its progress', async () => {
    await startUpdatingLinks();

    expect(screen.getByText('4 of 12 sheets')).toBeOnTheScreen();
  });

  it('replaces its progress with a toast when it is done', async () => {
    const app = await startUpdatingLinks();

    await advanceTime(5000);

    expect(screen.queryByRole('progressbar')).toBeNull();
    expect(getLastToast(app)).toBe('Updated 12 links');
  });

  it('names the sheets that a cancellation left out', async () => {
    const app = await startUpdatingLinks();

    await pressButton('Cancel');
    await advanceTime(5000);

    expect(app.dialogs.getOpenDialog().message).toBe(
      'Not updated:\n• S10\n• S11\n• S8\n• S9',
    );
  });

  it('changes nothing when cancelled during the check', async () => {
    const app = await renderApp({files});
    delayFileCalls(app, 'listDirectory', 2000);
    await renameItem('Old', 'New');
    await advanceTime(3000);

    await pressButton('Cancel');
    await advanceTime(5000);

    expect(app.dialogs.getOpenDialog()).toBeNull();
    expect(readLibrary(app)).toEqual(files);
  });
});
