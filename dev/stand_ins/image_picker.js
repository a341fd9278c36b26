import {FileTooLarge, PhotoAccessDenied} from '../../src/files/errors';
import {MAX_IMAGE_SIZE} from '../../src/utils/limits';

const IS_PHOTO_ACCESS_DENIED =
  new URLSearchParams(location.search).get('photoAccess') === 'denied';

function chooseImageFile() {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', accept: 'image/*', hidden: true});
  document.body.append(input);
  return new Promise(resolve => {
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  }).finally(() => input.remove());
}

async function pickFile() {
  const file = await chooseImageFile();
  if (!file) {
    return null;
  }
  if (file.size > MAX_IMAGE_SIZE) {
    throw new FileTooLarge({
      path: file.name,
      size: file.size,
      maxSize: MAX_IMAGE_SIZE,
    });
  }
  return {fileName: file.name, bytes: new Uint8Array(await file.arrayBuffer())};
}

async function pickPhoto() {
  if (IS_PHOTO_ACCESS_DENIED) {
    throw new PhotoAccessDenied('pickPhoto refused: photoAccess=denied');
  }
  return pickFile();
}

export const imagePicker = {pickFile, pickPhoto};
