const fs = require('node:fs');
const {launchChromium} = require('./chromium');
const {joinFileName} = require('./library_paths');

const POINTS_PER_INCH = 72;
const PRINT_TIMEOUT_MS = 120000;

function formatInches(points) {
  return `${points / POINTS_PER_INCH}in`;
}

// The margins come from the @page rule in `html`, as they do on Android.
async function renderPdf(html, {width, height}) {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await page.route('**', route => route.abort());
    await page.setContent(html, {timeout: PRINT_TIMEOUT_MS});
    return await page.pdf({
      width: formatInches(width),
      height: formatInches(height),
      preferCSSPageSize: true,
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}

// The members of the `exportFiles` service that write to `exportDirectory`.
function createDiskExportFiles(exportDirectory) {
  async function writeFile(fileName, bytes) {
    const filePath = joinFileName(exportDirectory, fileName);
    fs.mkdirSync(exportDirectory, {recursive: true});
    fs.writeFileSync(filePath, bytes);
    return filePath;
  }

  return {
    writeFile,

    async createPdf({html, fileName, page}) {
      return writeFile(fileName, await renderPdf(html, page));
    },

    async purgeFiles() {
      fs.rmSync(exportDirectory, {recursive: true, force: true});
    },
  };
}

module.exports = {createDiskExportFiles};
