import {getFileName} from '../../src/utils/paths';
import {showDialog} from './overlays/dialog';

const OPEN_PDF_DIALOG = {
  title: 'Ready to print',
  message: 'The PDF opens in a new tab.',
  buttons: [
    {id: 'cancel', label: 'Cancel', style: 'cancel'},
    {id: 'open', label: 'Open', style: 'default'},
  ],
};

function getExportUrl(filePath) {
  return `/exports/${encodeURIComponent(getFileName(filePath))}`;
}

export function createExportFiles(server) {
  return {
    ...server.bindMethods('exportFiles', [
      'writeFile',
      'createPdf',
      'purgeFiles',
    ]),

    async shareFile({filePath}) {
      const link = document.createElement('a');
      link.href = getExportUrl(filePath);
      link.download = getFileName(filePath);
      link.click();
    },

    // After a slow export the browser blocks a new tab until the next tap.
    async printPdf(filePath) {
      const url = getExportUrl(filePath);
      if (!window.open(url) && (await showDialog(OPEN_PDF_DIALOG)) === 'open') {
        window.open(url);
      }
    },
  };
}
