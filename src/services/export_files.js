import {toBase64} from '@exodus/bytes/base64.js';
import pLimit from 'p-limit';
import pTimeout from 'p-timeout';
import {Dirs, FileSystem} from 'react-native-file-access';
import {generatePDF} from 'react-native-html-to-pdf';
import Print from 'react-native-print';
import Share from 'react-native-share';
import {getFileName} from '../utils/paths';

// react-native-share serves files only from the cache directory.
const EXPORT_DIRECTORY = `${Dirs.CacheDir}/exports`;
// Longer than Android's own timeout in patches/; iOS reports no failure at all.
const PDF_TIMEOUT_MS = 310 * 1000;

// html-to-pdf keeps the state of a single job.
const runPdfJob = pLimit(1);
let exportCount = 0;

// A directory for each export preserves `fileName`, and never overwrites an earlier
// file that another app is still reading.
async function createExportPath(fileName) {
  exportCount += 1;
  const directory = `${EXPORT_DIRECTORY}/${Date.now()}-${exportCount}`;
  await FileSystem.mkdir(directory);
  return `${directory}/${fileName.replaceAll('/', '-')}`;
}

async function writeFile(fileName, bytes) {
  const filePath = await createExportPath(fileName);
  await FileSystem.writeFile(filePath, toBase64(bytes), 'base64');
  return filePath;
}

// html-to-pdf gets no fileName: on Android it rejects a short one and adds digits
// to any other.
async function createPdf({html, fileName, page}) {
  const options = {
    html,
    width: Math.round(page.width),
    height: Math.round(page.height),
    paddingTop: page.margins.top,
    paddingRight: page.margins.right,
    paddingBottom: page.margins.bottom,
    paddingLeft: page.margins.left,
    bgColor: '#FFFFFF',
    shouldPrintBackgrounds: true,
  };
  const pdf = await runPdfJob(() =>
    pTimeout(generatePDF(options), {
      milliseconds: PDF_TIMEOUT_MS,
      message: `generatePDF timed out: timeoutMs=${PDF_TIMEOUT_MS}`,
    }),
  );
  const filePath = await createExportPath(fileName);
  await FileSystem.mv(pdf.filePath, filePath);
  return filePath;
}

async function shareFile({filePath, mimeType}) {
  const encodedPath = filePath.split('/').map(encodeURIComponent).join('/');
  await Share.open({
    url: `file://${encodedPath}`,
    type: mimeType,
    failOnCancel: false,
  });
}

// Android prints nothing for a file:// URL.
async function printPdf(filePath) {
  await Print.print({filePath, jobName: getFileName(filePath)});
}

async function purgeFiles() {
  if (await FileSystem.exists(EXPORT_DIRECTORY)) {
    await FileSystem.unlink(EXPORT_DIRECTORY);
  }
}

export const exportFiles = {
  writeFile,
  createPdf,
  shareFile,
  printPdf,
  purgeFiles,
};
