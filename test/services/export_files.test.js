import {installNativeFakes} from '../fakes/native/install';

const PAGE = {
  width: 595.28,
  height: 841.89,
  margins: {top: 1, right: 2, bottom: 3, left: 4},
};

let phone, exportFiles;

function createPdf(fileName) {
  return exportFiles.createPdf({html: '<p>Hi</p>', fileName, page: PAGE});
}

beforeEach(() => {
  phone = installNativeFakes();
  ({exportFiles} = require('../../src/services/export_files'));
});

afterEach(() => jest.useRealTimers());

it('shares a file under its own name', async () => {
  const bytes = Uint8Array.of(0, 255);
  const filePath = await exportFiles.writeFile('C# 100%?.rtf', bytes);

  await exportFiles.shareFile({filePath, mimeType: 'text/rtf'});

  expect(phone.sharedFiles).toEqual([
    {name: 'C# 100%?.rtf', bytes, type: 'text/rtf'},
  ]);
});

it('resolves when the user dismisses the share sheet', async () => {
  const filePath = await exportFiles.writeFile('Plan.rtf', Uint8Array.of(1));

  await expect(
    exportFiles.shareFile({filePath, mimeType: 'text/rtf'}),
  ).resolves.toBeUndefined();
});

it('keeps an earlier export of the same name', async () => {
  await exportFiles.writeFile('Plan.rtf', Uint8Array.of(1));
  await exportFiles.writeFile('Plan.rtf', Uint8Array.of(2));

  expect(phone.appFiles.listFilePaths()).toHaveLength(2);
});

it('gives a PDF its fileName, also a short one', async () => {
  expect(await createPdf('A.pdf')).toMatch(/\/A\.pdf$/);
});

it('requests integer dimensions, the margins and a white page', async () => {
  await createPdf('Plan.pdf');

  expect(phone.pdfJobs).toMatchObject([
    {
      width: 595,
      height: 842,
      paddingTop: 1,
      paddingRight: 2,
      paddingBottom: 3,
      paddingLeft: 4,
      bgColor: '#FFFFFF',
    },
  ]);
});

it('runs PDF jobs one at a time', async () => {
  await Promise.all([createPdf('One.pdf'), createPdf('Two.pdf')]);

  expect(phone.pdfJobs).toHaveLength(2);
});

it('times out a PDF job that never settles', async () => {
  jest.useFakeTimers();
  phone.generatePDF = () => new Promise(() => {});
  const results = Promise.allSettled([createPdf('Plan.pdf')]);

  await jest.runAllTimersAsync();

  expect((await results)[0].reason.message).toContain('timed out');
});

it('prints a generated PDF', async () => {
  const filePath = await createPdf('Plan.pdf');

  await exportFiles.printPdf(filePath);

  expect(phone.printedPaths).toEqual([filePath]);
});

it('purges earlier exports', async () => {
  await createPdf('Plan.pdf');

  await exportFiles.purgeFiles();

  expect(phone.appFiles.listFilePaths()).toEqual([]);
});

it('purges nothing on the first launch', async () => {
  await expect(exportFiles.purgeFiles()).resolves.toBeUndefined();
});
