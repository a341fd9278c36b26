import {getTreePath} from './file_access';
import {createNativeError} from './native_error';

// html-to-pdf, share and print over `tree`, the app's private storage. Each one
// records what the user would have received.
export function createFakeExportLibraries(tree) {
  const pdfJobs = [];
  const sharedFiles = [];
  const printedPaths = [];
  let isConverting = false;

  async function generatePDF(options) {
    if (isConverting) {
      throw createNativeError('CONVERSION_IN_PROGRESS', 'Another conversion');
    }
    if (options.fileName?.length < 3) {
      throw createNativeError('PDF_GENERATION_ERROR', 'Prefix is too short');
    }
    isConverting = true;
    await Promise.resolve();
    isConverting = false;
    pdfJobs.push(options);
    const filePath = `/app/cache/${options.fileName ?? 'PDF_'}${
      pdfJobs.length
    }.pdf`;
    tree.setFile(getTreePath(filePath), `%PDF ${options.html}`);
    return {filePath, base64: '', numberOfPages: '1'};
  }

  // The user always dismisses the sheet.
  async function openShareSheet({url, type, failOnCancel = true}) {
    const path = getTreePath(url);
    if (!url.startsWith('file:///app/cache/') || !tree.getItem(path)) {
      throw new Error(`Failed to find configured root that contains ${url}`);
    }
    const {name, bytes} = tree.getItem(path);
    sharedFiles.push({name, bytes, type});
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return {dismissedAction: true, success: false};
  }

  async function printFile({filePath, jobName}) {
    if (filePath.startsWith('/') && tree.getItem(getTreePath(filePath))) {
      printedPaths.push(filePath);
    }
    return jobName;
  }

  return {
    generatePDF,
    openShareSheet,
    printFile,
    pdfJobs,
    sharedFiles,
    printedPaths,
  };
}
