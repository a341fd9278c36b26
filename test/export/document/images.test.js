import {FolderAccess} from '../../../src/files/errors';
import {createSource, exportHtmlBody, runExport} from '../support/exports';
import {createPng, GIF_HEADER, SVG_IMAGE} from '../support/image_files';

const PNG = createPng(4, 2);

function encodeBase64(bytes) {
  return Buffer.from(bytes).toString('base64');
}

describe('embedding', () => {
  it.each([
    '![](assets/my%20cat%20%281%29.png)',
    '![](<assets/my cat (1).png>)',
    '<img src="assets/my cat (1).png">',
    '![[assets/my cat (1).png]]',
  ])('embeds %s', async text => {
    const output = await runExport(text, {
      formatId: 'html',
      files: {'assets/my cat (1).png': PNG},
    });

    expect(output.text).toContain(
      `src="data:image/png;base64,${encodeBase64(PNG)}"`,
    );
  });

  it('finds each image of a group from its own sheet', async () => {
    const files = {'a/p.png': createPng(1, 1), 'b/p.png': createPng(2, 2)};

    const {text} = await runExport(
      {'a/N.md': '![](p.png)', 'b/N.md': '![](p.png)'},
      {formatId: 'html', files},
    );

    expect(
      [...text.matchAll(/image\/png;base64,([^"]*)/g)].map(match => match[1]),
    ).toEqual(Object.values(files).map(encodeBase64));
  });

  it('reads a repeated image once', async () => {
    const {libraryFiles} = await runExport('![](p.png) ![](p.png)', {
      formatId: 'html',
      files: {'p.png': PNG},
    });

    expect(libraryFiles.calls).toEqual([{method: 'readFile', path: 'p.png'}]);
  });

  it('keeps Markdown on the line after a resized image', async () => {
    expect(
      await exportHtmlBody('<img src="p.png" alt="A" width="200">\n**b**', {
        files: {'p.png': PNG},
      }),
    ).toBe(
      '<p class="figure"><img alt="A" width="200" decoding="sync" src="data:image/png"></p><p><strong>b</strong></p>',
    );
  });

  it('drops an event handler from an image', async () => {
    expect(
      await exportHtmlBody('<img src="p.png" onerror="alert(1)">', {
        files: {'p.png': PNG},
      }),
    ).toBe(
      '<p class="figure"><img alt decoding="sync" src="data:image/png"></p>',
    );
  });
});

describe('skipping', () => {
  it('leaves out a missing image and its paragraph', async () => {
    expect(await exportHtmlBody('a\n\n![](missing.png)\n\nb')).toBe(
      '<p>a</p><p>b</p>',
    );
  });

  it('shows a placeholder for a remote image', async () => {
    expect(await exportHtmlBody('![Map](https://example.org/p.png)')).toBe(
      '<p><em>[Picture: Map]</em></p>',
    );
  });

  it.each([
    ['pdf', 'my%20cat.png', 'my cat.png', 'missing'],
    ['pdf', '../../outside.png', '../../outside.png', 'missing'],
    [
      'html',
      'https://example.org/p.png',
      'https://example.org/p.png',
      'remote',
    ],
    ['word', 'p.svg', 'p.svg', 'unsupported'],
    ['word', 'truncated.png', 'truncated.png', 'unsupported'],
    ['rtf', 'p.gif', 'p.gif', 'unsupported'],
  ])('for %s names %s once', async (formatId, source, name, reason) => {
    const files = {
      'p.svg': SVG_IMAGE,
      'p.gif': GIF_HEADER,
      'truncated.png': PNG.subarray(0, 12),
    };

    const {skippedImages} = await runExport(`![](${source}) ![](${source})`, {
      formatId,
      files,
    });

    expect(skippedImages).toEqual([{name, reason}]);
  });

  it('reads nothing outside the library', async () => {
    const {libraryFiles} = await runExport(
      '![](../../outside.png) ![](file:///p.png)',
      {formatId: 'pdf'},
    );

    expect(libraryFiles.calls).toEqual([]);
  });

  it('names an image whose read fails', async () => {
    const source = createSource('![](p.png)');
    source.libraryFiles.setInterceptor(() => Promise.reject(new Error('EIO')));

    const {skippedImages} = await runExport(null, {formatId: 'pdf', source});

    expect(skippedImages).toEqual([{name: 'p.png', reason: 'unreadable'}]);
  });

  it('fails when the library is inaccessible', async () => {
    const source = createSource('![](p.png)');
    source.libraryFiles.setAccessible(false);

    await expect(runExport(null, {formatId: 'pdf', source})).rejects.toThrow(
      FolderAccess,
    );
  });
});
