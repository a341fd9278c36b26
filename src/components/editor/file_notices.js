import {describeExcessSize} from '../../utils/limits';

// Returns {icon, title, message} for a session whose file is not current, or null.
export function getFileNotice({fileStatus, error, isDirty}) {
  switch (fileStatus) {
    case 'conflict':
      return {
        icon: 'git-compare-arrows',
        title: 'This sheet changed elsewhere',
        message: 'Your text is kept, and saving waits until you choose.',
      };
    case 'missing':
      return {
        icon: 'file-question-mark',
        title: 'This sheet is no longer in the folder',
        message:
          'It was moved or deleted elsewhere. If it comes back, it reloads.',
      };
    case 'invalidText':
      return {
        icon: 'lock',
        title: error.hasNul
          ? "This file contains null characters, so it isn't plain text"
          : `This file isn't ${error.encoding} text`,
        message:
          "Deckle won't change it. To edit it, save it as UTF-8 in the app that made it.",
      };
    case 'tooLarge':
      return {
        icon: 'file-exclamation-point',
        title: 'This sheet is too large',
        message: describeExcessSize(error),
      };
    case 'failed':
      return isDirty
        ? {
            icon: 'triangle-alert',
            title: "Couldn't save",
            message:
              'Your text is still here, and Deckle keeps trying. Check that the device has free space.',
          }
        : {
            icon: 'triangle-alert',
            title: "Couldn't read this sheet",
            message:
              'Deckle keeps trying. If it is in a cloud folder, check your connection.',
          };
    default:
      return null;
  }
}
