import {toBase64} from '@exodus/bytes/base64.js';
import {comparer, reaction} from 'mobx';
import {flow, getEnv, types} from 'mobx-state-tree';
import {FileTooLarge, PhotoAccessDenied} from '../files/errors';
import {detectImageType} from '../files/images/image_type';
import {importImage} from '../files/images/import_image';
import {loadImage} from '../files/images/load_image';
import {formatImageLink} from '../markdown/images';
import {describeExcessSize} from '../utils/limits';
import {CANCEL_BUTTON} from './confirmation';
import LibraryScoped from './models/LibraryScoped';

const MIN_IMAGE_WIDTH = 48;

const FILES_BUTTON = {id: 'files', label: 'Files', style: 'default'};

// Inserting, loading and resizing the images of open sheets.
const Images = LibraryScoped.named('Images')
  .props({
    // The selected image's {x, y, width, height} in the web view.
    rectangle: types.frozen(null),
    maxWidth: 0,
  })
  .views(self => ({
    get hasSelection() {
      return self.rectangle !== null;
    },

    clampWidth(width) {
      return Math.round(
        Math.min(Math.max(width, MIN_IMAGE_WIDTH), self.maxWidth),
      );
    },

    // Answers the page's loadImage request.
    async loadImage(tab, {source, isWikiEmbed}) {
      const {bytes, ...description} = await loadImage({
        libraryFiles: getEnv(self).libraryFiles,
        sheetPath: tab.path,
        source,
        isWikiEmbed,
        findAttachment: self.root.catalog.findAttachment,
      }).catch(error => {
        self.root.reportError(error);
        return {status: 'missing'};
      });
      return bytes ? {...description, base64: toBase64(bytes)} : description;
    },
  }))
  .actions(self => {
    const {root} = self;
    const {dialogs, imagePicker, libraryFiles, systemLinks} = getEnv(self);

    async function pickPhotoOrFile() {
      try {
        return await imagePicker.pickPhoto();
      } catch (error) {
        if (!(error instanceof PhotoAccessDenied)) {
          throw error;
        }
      }
      const answer = await dialogs.showDialog({
        title: "Deckle can't access your photos",
        message: 'Allow access in Settings, or choose the picture from Files.',
        buttons: [
          FILES_BUTTON,
          {id: 'settings', label: 'Open Settings', style: 'default'},
          CANCEL_BUTTON,
        ],
      });
      if (answer === 'settings') {
        await systemLinks.openAppSettings();
      }
      return answer === 'files' ? imagePicker.pickFile() : null;
    }

    async function pickImage() {
      const answer = await dialogs.showDialog({
        title: 'Insert picture',
        message: 'A copy is kept in an assets folder beside this sheet.',
        buttons: [
          {id: 'photos', label: 'Photos', style: 'default'},
          FILES_BUTTON,
          CANCEL_BUTTON,
        ],
      });
      if (answer === 'photos') {
        return pickPhotoOrFile();
      }
      return answer === 'files' ? imagePicker.pickFile() : null;
    }

    async function insertImage(tab, {fileName, bytes}) {
      const imageType = detectImageType(bytes);
      if (imageType === null) {
        root.showNotice({
          title: "Deckle can't show this kind of picture",
          message: 'Choose a JPEG, PNG, GIF, WebP or SVG file.',
        });
        return;
      }
      const link = await importImage(libraryFiles, {
        sheetPath: tab.path,
        fileName,
        extension: imageType.extension,
        bytes,
      });
      // The system may have killed the web view while the picker was open.
      if ((await root.tabs.openSheet(tab.path)) !== null) {
        root.editor.sendMessage('insertImage', {
          documentId: tab.documentId,
          markdown: formatImageLink(link),
        });
      }
    }

    return {
      openScope() {
        [
          reaction(
            () => [
              root.catalog.imagePaths,
              root.tabs.openTabs.map(tab => tab.path),
            ],
            () => root.editor.sendMessage('invalidateImages'),
            {equals: comparer.structural},
          ),
          reaction(
            () => [root.editor.shownTab, root.layout.isEditorVisible],
            self.clearSelection,
          ),
        ].forEach(self.addScopeDisposer);
      },

      chooseImage: flow(function* () {
        const tab = root.tabs.activeTab;
        try {
          const pickedFile = yield pickImage();
          if (pickedFile !== null) {
            yield insertImage(tab, pickedFile);
          }
        } catch (error) {
          if (error instanceof FileTooLarge) {
            root.showNotice({
              title: 'This picture is too large',
              message: describeExcessSize(error),
            });
          } else {
            root.reportError(error, "Couldn't add the picture");
          }
        }
      }),

      setSelection({rectangle, maxWidth = 0}) {
        self.rectangle = rectangle;
        self.maxWidth = maxWidth;
      },

      clearSelection() {
        if (self.hasSelection) {
          self.rectangle = null;
          root.editor.sendMessage('clearImageSelection');
        }
      },

      previewWidth(width) {
        root.editor.sendMessage('previewImageWidth', {
          width: self.clampWidth(width),
        });
      },

      commitWidth(width) {
        root.editor.sendMessage('commitImageWidth', {
          width: self.clampWidth(width),
        });
      },
    };
  });

export default Images;
