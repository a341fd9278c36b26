import {advanceTime} from '../support/interactions';
import {renderApp} from '../support/render_app';

it('keeps the BOM and ends every line in CRLF after an edit', async () => {
  const app = await renderApp({files: {'Notes.md': '\uFEFFone\r\ntwo\r\n'}});
  await app.openSheet('Notes');

  await app.typeText('three\nfour\n');
  await advanceTime(1000);

  expect(Buffer.from(app.libraryFiles.getFileBytes('Notes.md'))).toEqual(
    Buffer.from('\uFEFFone\r\ntwo\r\nthree\r\nfour\r\n'),
  );
});
