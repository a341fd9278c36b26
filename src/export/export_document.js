import {buildContent} from './document/build_content';
import {EXPORT_FORMATS} from './formats';
import {serializeContent, writePrintHtml} from './html/write_html';
import {EXPORT_STYLES} from './styles/export_styles';
import {getPageLayout} from './styles/page_layout';
import {createTask} from './task';

// About ten pages.
const EXCERPT_LENGTH = 28000;
const CONTENT_PROGRESS = 0.5;

// A `source` is {title, sheets, libraryFiles, findAttachment}, where `sheets`
// holds {path, readText} in document order.
function buildSourceContent(source, formatId, options) {
  const {officeImageTypes} = EXPORT_FORMATS[formatId];
  return buildContent({...source, officeImageTypes, ...options});
}

// Resolves to {filePath, skippedImages}, and rejects with ExportCancelled once
// `signal` aborts. `onProgress` receives a fraction, or null during PDF printing,
// which reports no progress.
export async function exportDocument({
  source,
  formatId,
  styleId,
  paperSize,
  exportFiles,
  signal,
  onProgress,
}) {
  const {extension, writeBytes} = EXPORT_FORMATS[formatId];
  const task = createTask({signal, onProgress});
  const content = await buildSourceContent(source, formatId, {
    task: task.createSubtask(0, CONTENT_PROGRESS),
  });
  const style = EXPORT_STYLES[styleId];
  const layout = getPageLayout(style, paperSize);
  const fileName = source.title + extension;
  const input = {
    content,
    title: source.title,
    style,
    layout,
    task: task.createSubtask(CONTENT_PROGRESS, 1),
  };

  async function printToPdf() {
    const html = await writePrintHtml(input);
    const {width, height, margins} = layout;
    onProgress?.(null);
    return exportFiles.createPdf({
      html,
      fileName,
      page: {width, height, margins},
    });
  }

  const filePath = writeBytes
    ? await exportFiles.writeFile(fileName, await writeBytes(input))
    : await printToPdf();
  task.throwIfCancelled();
  return {filePath, skippedImages: content.skippedImages};
}

// The opening of the document, for the preview. It serves every style and paper
// size. Resolves to {html, isEmpty, isTruncated, skippedImages}.
export async function buildExcerpt({source, formatId, signal}) {
  const task = createTask({signal});
  const content = await buildSourceContent(source, formatId, {
    maxLength: EXCERPT_LENGTH,
    task,
  });
  const html = await serializeContent(content, task);
  const {isTruncated, skippedImages} = content;
  return {html, isEmpty: html.trim() === '', isTruncated, skippedImages};
}
