import {execFileSync} from 'node:child_process';

// pdf.js loads its worker with import(), which Jest's sandbox lacks.
const READER_SCRIPT = `
const {PDFParse} = require('pdf-parse');
(async () => {
  const parser = new PDFParse({data: require('node:fs').readFileSync(0)});
  const {pages} = await parser.getText();
  const images = await parser.getImage({imageThreshold: 0, imageDataUrl: false});
  const info = await parser.getInfo({parsePageInfo: true});
  console.log(JSON.stringify(pages.map(({text}, index) => ({
    text,
    width: Math.round(info.pages[index].width),
    height: Math.round(info.pages[index].height),
    images: images.pages[index].images.map(({width, height}) => ({width, height})),
  }))));
  await parser.destroy();
})();
`;

// Returns {text, width, height, images} for each page, as read by pdf.js.
export function readPdfPages(bytes) {
  const output = execFileSync(process.execPath, ['--eval', READER_SCRIPT], {
    input: bytes,
    encoding: 'utf8',
  });
  return JSON.parse(output.trim().split('\n').pop());
}
