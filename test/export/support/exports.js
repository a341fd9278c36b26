import {DOMParser, onWarningStopParsing} from '@xmldom/xmldom';
import {unzipSync} from 'fflate';
import {exportDocument} from '../../../src/export/export_document';
import {createMemoryLibraryFiles} from '../../fakes/memory_library_files';

// `sheets` is the text of Sheet.md, or maps paths to texts in document order.
export function createSource(
  sheets,
  {files = {}, title = 'Sheet', findAttachment = () => null} = {},
) {
  const textsByPath =
    typeof sheets === 'string' ? {'Sheet.md': sheets} : sheets;
  return {
    title,
    findAttachment,
    libraryFiles: createMemoryLibraryFiles(files),
    sheets: Object.entries(textsByPath).map(([path, text]) => ({
      path,
      readText: async () => text,
    })),
  };
}

// Resolves to what reached the export service, with the result of the export.
export async function runExport(sheets, options) {
  const source = options.source ?? createSource(sheets, options);
  let output;
  const result = await exportDocument({
    styleId: 'clean',
    paperSize: 'a4',
    ...options,
    source,
    exportFiles: {
      async writeFile(fileName, bytes) {
        output = {fileName, bytes, text: Buffer.from(bytes).toString()};
        return `/cache/${fileName}`;
      },
      async createPdf(request) {
        output = request;
        return `/cache/${request.fileName}`;
      },
    },
  });
  return {...output, ...result, libraryFiles: source.libraryFiles};
}

// The content of <main>, without line breaks between tags or image data.
export async function exportHtmlBody(sheets, options) {
  const {text} = await runExport(sheets, {...options, formatId: 'html'});
  return /<main>([^]*)<\/main>/
    .exec(text)[1]
    .trim()
    .replace(/>\n+/g, '>')
    .replace(/;base64,[^"]*/g, '');
}

export async function exportRtf(sheets, options) {
  return (await runExport(sheets, {...options, formatId: 'rtf'})).text;
}

export function findXmlElements(node, tagName) {
  return Array.from(node.getElementsByTagName(tagName));
}

export function getXmlValues(node, tagName, attributeName = 'w:val') {
  return findXmlElements(node, tagName).map(element =>
    element.getAttribute(attributeName),
  );
}

export function getWordText(node) {
  return findXmlElements(node, 'w:t')
    .map(element => element.textContent)
    .join('');
}

// `parsePart` throws on XML that is not well-formed.
export async function exportWord(sheets, options) {
  const {bytes, skippedImages} = await runExport(sheets, {
    ...options,
    formatId: 'word',
  });
  const entries = unzipSync(bytes);
  const parsePart = path =>
    new DOMParser({onError: onWarningStopParsing}).parseFromString(
      Buffer.from(entries[path]).toString(),
      'text/xml',
    );
  const body = parsePart('word/document.xml');
  return {
    entries,
    parsePart,
    body,
    paragraphs: findXmlElements(body, 'w:p'),
    skippedImages,
  };
}
