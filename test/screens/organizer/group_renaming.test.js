import {pressButton} from '../../support/interactions';
import {getAlertText, readLibrary, renameItem} from '../../support/organizing';
import {renderApp} from '../../support/render_app';

describe('renaming a group', () => {
  it('updates the links and images that spell its name', async () => {
    const app = await renderApp({
      files: {
        'Novel/One.md': '',
        'A.md': '[[One]] [[Novel/One]] ![](Novel/p.png)',
      },
    });
    await pressButton('Novel');
    await renameItem('Group actions', 'Book');

    await app.answerDialog('Update Links');

    expect(readLibrary(app)).toEqual({
      'Book/One.md': '',
      'A.md': '[[One]] [[Book/One]] ![](Book/p.png)',
    });
  });

  it('can change only the letter case', async () => {
    const app = await renderApp({files: {'novel/One.md': ''}});
    await pressButton('novel');

    await renameItem('Group actions', 'Novel');

    expect(readLibrary(app)).toEqual({'Novel/One.md': ''});
  });

  it('refuses the name of another group', async () => {
    await renderApp({files: {'Novel/One.md': '', 'Book/Two.md': ''}});
    await pressButton('Novel');

    await renameItem('Group actions', 'book');

    expect(getAlertText()).toBe('A group with this name exists');
  });
});
