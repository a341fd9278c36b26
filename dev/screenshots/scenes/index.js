// A scene is a state of the app, and the steps that reach it:
//
// name              The stem of the file name.
// runSteps(app)     Acts through app_driver.js, and waits until the state shows.
// createFiles()     Files to add to the library, by relative path.
// isLibraryEmpty    Starts without the sample library.
// startsAtLaunch    Starts before the tap on Choose a Folder.
// faults            Names from dev/stand_ins/faults.js that are active from launch.
// formFactor        'phone' or 'tablet', if only that layout has the state.
// checksLayout      Also captured on the devices that are not primary.
// hasSystemOverlay  Ends with a menu or dialog open.
const SCENES = [
  ...require('./launch'),
  ...require('./library'),
  ...require('./search'),
  ...require('./editor'),
  ...require('./dashboard'),
  ...require('./data_safety'),
  ...require('./export'),
  ...require('./settings'),
];

function isSceneOffered({formFactor, checksLayout}, {isTablet, isPrimary}) {
  const deviceFormFactor = isTablet ? 'tablet' : 'phone';
  return (
    Boolean(isPrimary || checksLayout) &&
    (formFactor ?? deviceFormFactor) === deviceFormFactor
  );
}

module.exports = {SCENES, isSceneOffered};
