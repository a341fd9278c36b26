const fs = require('node:fs');
const path = require('node:path');
const dayjs = require('dayjs');

const SAMPLE_DIRECTORY = path.join(__dirname, '..', 'sample_library');
// Git stores no modification times. These spread the sheets over four months.
const SHEET_AGES_IN_MINUTES = {
  'Novel/Part One/The Lighthouse Road.md': 9,
  'Novel/Research/Field notes, north shore.md': 96,
  'Journal/A slow morning.md': 1510,
  'Ideas.md': 2950,
  'Query letter.md': 5630,
  'Reading list.md': 7420,
  'Novel/Part One/Low Water.md': 8710,
  'Novel/Characters/Marit.md': 12850,
  'Novel/Research/Ferry timetable.md': 15930,
  'Novel/Outline.md': 18550,
  'Journal/On cutting.md': 23170,
  'Novel/Part One/The Keeper’s House.md': 27240,
  'Novel/Characters/Anders.md': 33300,
  'Novel/Research/How a lens works.md': 40150,
  'Novel/Part One/Nine Letters.md': 53410,
  'Novel/Characters/Signe.md': 66120,
  'Journal/First frost.md': 83700,
  'Novel/Research/The island.md': 102100,
  'Writing habits.md': 136950,
  'Journal/Beginning again.md': 191400,
};

function copySampleLibrary(destinationDirectory) {
  fs.cpSync(SAMPLE_DIRECTORY, destinationDirectory, {recursive: true});
  for (const [sheetPath, age] of Object.entries(SHEET_AGES_IN_MINUTES)) {
    const modifiedAt = dayjs().subtract(age, 'minute').toDate();
    fs.utimesSync(
      path.join(destinationDirectory, sheetPath),
      modifiedAt,
      modifiedAt,
    );
  }
}

module.exports = {copySampleLibrary};
