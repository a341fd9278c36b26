import {fromBase64} from '@exodus/bytes/base64.js';
import {pick, types} from '@react-native-documents/picker';
import {FileSystem} from 'react-native-file-access';
import {launchImageLibrary} from 'react-native-image-picker';
import {FileTooLarge, PhotoAccessDenied} from '../files/errors';
import {MAX_IMAGE_SIZE} from '../utils/limits';
import {resolveNullOnCancel} from './document_picker';

const DEFAULT_FILE_NAME = 'Image';
const MAX_PHOTO_DIMENSION = 4096;
const PHOTO_OPTIONS = {
  mediaType: 'photo',
  // Asks for JPEG in place of HEIC, which exports and other apps cannot show.
  assetRepresentationMode: 'compatible',
  quality: 0.9,
  maxWidth: MAX_PHOTO_DIMENSION,
  maxHeight: MAX_PHOTO_DIMENSION,
  includeBase64: true,
};

function requireAllowedSize(fileName, size) {
  if (size > MAX_IMAGE_SIZE) {
    throw new FileTooLarge({path: fileName, size, maxSize: MAX_IMAGE_SIZE});
  }
}

function decodeImage(fileName, base64) {
  const bytes = fromBase64(base64);
  requireAllowedSize(fileName, bytes.length);
  return {fileName: fileName ?? DEFAULT_FILE_NAME, bytes};
}

async function pickPhoto() {
  const {didCancel, errorCode, errorMessage, assets} = await launchImageLibrary(
    PHOTO_OPTIONS,
  );
  if (didCancel) {
    return null;
  }
  const photo = assets?.[0];
  if (!photo?.base64) {
    const ErrorClass = errorCode === 'permission' ? PhotoAccessDenied : Error;
    throw new ErrorClass(
      `launchImageLibrary failed: errorCode=${errorCode} errorMessage=${errorMessage}`,
    );
  }
  return decodeImage(photo.fileName, photo.base64);
}

// Import mode gives a private copy on iOS and a content URI on Android, and
// file-access reads both. A provider may report no size.
async function pickFile() {
  const files = await resolveNullOnCancel(
    pick({mode: 'import', type: [types.images]}),
  );
  if (!files) {
    return null;
  }
  const [{uri, name, size}] = files;
  requireAllowedSize(name, size);
  return decodeImage(name, await FileSystem.readFile(uri, 'base64'));
}

export const imagePicker = {pickPhoto, pickFile};
