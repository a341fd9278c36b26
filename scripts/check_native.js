// Checks what can be checked of ios/ and android/ without their SDKs.
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {DOMParser, onWarningStopParsing} = require('@xmldom/xmldom');
const plist = require('plist');
const xcode = require('xcode');
const {dependencies} = require('../package.json');

const APPLICATION_ID = 'app.deckle';
const TEMPLATE_NAME_PATTERN =
  /HelloWorld|Hello App|reactjs\.native\.example|Powered by React Native/i;
const NETWORK_PERMISSIONS = ['INTERNET', 'ACCESS_NETWORK_STATE'];
const BUILD_OUTPUT_PATTERN = /^(build|Pods|DerivedData|xcuserdata|\..*)$/;

const failures = [];

function checkCondition(isMet, message) {
  if (!isMet) {
    failures.push(message);
  }
}

function readText(filePath) {
  return fs.readFileSync(filePath, 'utf8');
}

function listFiles(directory, pattern) {
  return fs
    .readdirSync(directory, {withFileTypes: true})
    .filter(entry => !BUILD_OUTPUT_PATTERN.test(entry.name))
    .flatMap(entry => {
      const entryPath = `${directory}/${entry.name}`;
      return entry.isDirectory() ? listFiles(entryPath, pattern) : [entryPath];
    })
    .filter(filePath => pattern.test(filePath));
}

function parseXml(filePath) {
  const parser = new DOMParser({onError: onWarningStopParsing});
  return parser.parseFromString(readText(filePath), 'text/xml');
}

function checkAutolinking() {
  const linkedPackages = JSON.parse(
    execFileSync(process.execPath, [
      'node_modules/react-native/cli.js',
      'config',
    ]),
  ).dependencies;
  for (const name of Object.keys(dependencies)) {
    const directory = `node_modules/${name}`;
    const hasNativeCode = {
      ios: fs.readdirSync(directory).some(file => file.endsWith('.podspec')),
      android: fs.existsSync(`${directory}/android/build.gradle`),
    };
    for (const platform of ['ios', 'android']) {
      checkCondition(
        name === 'react-native' ||
          !hasNativeCode[platform] ||
          linkedPackages[name]?.platforms[platform],
        `Not autolinked: package=${name} platform=${platform}`,
      );
    }
  }
}

function checkXcodeProject() {
  const project = xcode
    .project('ios/Deckle.xcodeproj/project.pbxproj')
    .parseSync();
  const {objects} = project.hash.project;

  function listPhasePaths(phaseType) {
    return Object.values(objects[phaseType])
      .flatMap(phase => phase.files ?? [])
      .map(({value}) => objects.PBXBuildFile[value].fileRef)
      .map(fileRef => objects.PBXFileReference[fileRef].path)
      .map(filePath => path.posix.join('ios', filePath.replaceAll('"', '')));
  }

  const expectedPathsByPhase = {
    PBXSourcesBuildPhase: listFiles('ios/Deckle', /\.(m|mm|swift)$/),
    PBXResourcesBuildPhase: [
      ...listFiles('assets/fonts', /\.ttf$/),
      ...listFiles('ios/Deckle', /\.(storyboard|xcprivacy)$/),
      'ios/Deckle/Images.xcassets',
    ],
  };
  for (const [phase, expectedPaths] of Object.entries(expectedPathsByPhase)) {
    const phasePaths = listPhasePaths(phase);
    for (const filePath of expectedPaths) {
      checkCondition(
        phasePaths.includes(filePath),
        `Not in ${phase}: path=${filePath}`,
      );
    }
    for (const filePath of phasePaths) {
      checkCondition(fs.existsSync(filePath), `Missing: path=${filePath}`);
    }
  }
}

function checkInfoPlist() {
  const info = plist.parse(readText('ios/Deckle/Info.plist'));
  for (const fontPath of listFiles('assets/fonts', /\.ttf$/)) {
    checkCondition(
      info.UIAppFonts.includes(path.basename(fontPath)),
      `Not in UIAppFonts: path=${fontPath}`,
    );
  }
  for (const key of [
    'NSPhotoLibraryUsageDescription',
    'RNNitroSQLite_DatabaseLocation',
    'UIApplicationSceneManifest',
  ]) {
    checkCondition(info[key], `Not in Info.plist: key=${key}`);
  }
}

function listProjectFiles(pattern) {
  return ['ios', 'android'].flatMap(directory => listFiles(directory, pattern));
}

function checkSyntax(pattern, parseFile) {
  for (const filePath of listProjectFiles(pattern)) {
    try {
      parseFile(filePath);
    } catch (error) {
      failures.push(`Malformed: path=${filePath} cause=${error.message}`);
    }
  }
}

function checkTemplateNames() {
  for (const filePath of listProjectFiles(/./)) {
    checkCondition(
      !TEMPLATE_NAME_PATTERN.test(readText(filePath)),
      `Has a name from the template: path=${filePath}`,
    );
  }
}

function checkReleasePermissions() {
  const manifest = parseXml('android/app/src/release/AndroidManifest.xml');
  const removedNames = Array.from(
    manifest.getElementsByTagName('uses-permission'),
  )
    .filter(element => element.getAttribute('tools:node') === 'remove')
    .map(element => element.getAttribute('android:name'));
  for (const permission of NETWORK_PERMISSIONS) {
    checkCondition(
      removedNames.includes(`android.permission.${permission}`),
      `Not removed from the release manifest: permission=${permission}`,
    );
  }
}

function checkBuildSettings() {
  for (const [filePath, setting] of [
    ['ios/Podfile', 'SQLITE_ENABLE_FTS5=1'],
    ['ios/Deckle.xcodeproj/project.pbxproj', `IDENTIFIER = ${APPLICATION_ID};`],
    ['android/gradle.properties', 'nitroSqliteFlags=-DSQLITE_ENABLE_FTS5=1'],
    ['android/gradle.properties', 'edgeToEdgeEnabled=true'],
    ['android/app/build.gradle', `applicationId "${APPLICATION_ID}"`],
  ]) {
    checkCondition(
      readText(filePath).includes(setting),
      `Missing setting: path=${filePath} setting=${setting}`,
    );
  }
}

process.chdir(path.join(__dirname, '..'));
checkAutolinking();
checkXcodeProject();
checkInfoPlist();
checkSyntax(/\.(xml|plist|xcprivacy|storyboard|xcscheme)$/, parseXml);
checkSyntax(/\.json$/, filePath => JSON.parse(readText(filePath)));
checkTemplateNames();
checkReleasePermissions();
checkBuildSettings();

if (failures.length > 0) {
  console.error(failures.join('\n'));
  process.exitCode = 1;
} else {
  console.log('The native projects pass.');
}
