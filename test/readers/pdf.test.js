import {EXPORT_STYLES} from '../../src/export/styles/export_styles';
import {runExport} from '../export/support/exports';
import {printPdf} from '../export/support/pdf_printer';
import {SAMPLE_FILES, SAMPLE_SHEET} from '../export/support/sample_sheet';
import {createReaders} from './programs';

const readers = createReaders();

afterAll(readers.removeDirectory);

describe.each(Object.keys(EXPORT_STYLES))('a %s PDF in poppler', styleId => {
  const fileName = `${styleId}.pdf`;

  beforeAll(async () => {
    const request = await runExport(SAMPLE_SHEET, {
      formatId: 'pdf',
      styleId,
      files: SAMPLE_FILES,
    });
    readers.writeFile(fileName, await printPdf(request));
  });

  it('has the text and the notes', () => {
    expect(readers.runProgram('pdftotext', '-raw', fileName, '-')).toMatch(
      /The ferry left at six[^]*Zürich[^]*Oslo[^]*Nothing happened[^]*1\. Her father[^]*2\. Whale oil/,
    );
  });

  it('has the image', () => {
    expect(readers.runProgram('pdfimages', '-list', fileName)).toMatch(
      /image +120 +60 /,
    );
  });

  it('has the link', () => {
    expect(readers.runProgram('pdfinfo', '-url', fileName)).toContain(
      'https://example.org/chart',
    );
  });
});
