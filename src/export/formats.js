import {writeHtml} from './html/write_html';
import {writeRtf} from './rtf/write_rtf';
import {writeWord} from './word/write_word';

// `writeBytes` makes the file, except for PDF, which the platform prints.
// `officeImageTypes` lists the images that a format without a browser engine holds.
export const EXPORT_FORMATS = {
  pdf: {
    label: 'PDF',
    extension: '.pdf',
    mimeType: 'application/pdf',
    isPaged: true,
  },
  html: {
    label: 'HTML',
    extension: '.html',
    mimeType: 'text/html',
    isPaged: false,
    writeBytes: writeHtml,
  },
  word: {
    label: 'Word',
    extension: '.docx',
    mimeType:
      'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
    isPaged: true,
    officeImageTypes: ['image/png', 'image/jpeg', 'image/gif', 'image/bmp'],
    writeBytes: writeWord,
  },
  rtf: {
    label: 'Rich Text',
    extension: '.rtf',
    mimeType: 'application/rtf',
    isPaged: true,
    officeImageTypes: ['image/png', 'image/jpeg'],
    writeBytes: writeRtf,
  },
};
