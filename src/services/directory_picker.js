import {
  pickDirectory as pickNativeDirectory,
  releaseSecureAccess,
} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import safX from 'react-native-saf-x';
import {FolderAccess} from '../files/errors';
import {getFileName} from '../utils/paths';
import {probeDirectory} from './android/directory_probe';
import {resolveNullOnCancel} from './document_picker';

// The names on disk of locations that the Files app shows under another name.
const DISPLAY_NAMES = new Map([
  ['com~apple~CloudDocs', 'iCloud Drive'],
  ['File Provider Storage', 'On My Device'],
]);

function getIosDirectoryName(uri) {
  const name = decodeURIComponent(getFileName(uri.replace(/\/$/, '')));
  return DISPLAY_NAMES.get(name) ?? name.normalize('NFC');
}

async function pickDirectory() {
  const response = await resolveNullOnCancel(
    pickNativeDirectory({requestLongTermAccess: true}),
  );
  if (!response) {
    return null;
  }
  // When iOS refuses access, the response has no bookmarkStatus at all.
  const {uri: rootUri, bookmark, bookmarkStatus, bookmarkError} = response;
  if (bookmarkStatus !== 'success') {
    throw new FolderAccess(
      `pickDirectory failed: rootUri=${rootUri} bookmarkError=${bookmarkError}`,
    );
  }
  if (Platform.OS === 'android') {
    return {rootUri, bookmark, name: await probeDirectory(safX, rootUri)};
  }
  // openLibrary starts its own access from the bookmark.
  await releaseSecureAccess([rootUri]);
  return {rootUri, bookmark, name: getIosDirectoryName(rootUri)};
}

export const directoryPicker = {pickDirectory};
