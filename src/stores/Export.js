import {flow, getEnv} from 'mobx-state-tree';
import {buildExcerpt, exportDocument} from '../export/export_document';
import {EXPORT_FORMATS} from '../export/formats';
import {describeExportFailure, describeSkippedImages} from '../export/messages';
import {
  listGroupSheetPaths,
  readCurrentBytes,
  readSheetText,
} from '../export/sheet_sources';
import {getFileName, getSheetName} from '../utils/paths';
import {confirmAction} from './confirmation';
import LibraryScoped from './models/LibraryScoped';

const MAX_DIALOG_IMAGE_COUNT = 12;
const WRITE_FAILURE_MESSAGE =
  "This device couldn't create the file. Try again, or choose another format.";
const PREVIEW_FAILURE_MESSAGE = "Deckle couldn't lay out the pages.";

// What happens to the file once it is written.
const DELIVERIES = {
  share: {
    confirmLabel: 'Export Anyway',
    getFailureTitle: ({label}) => `Couldn't export ${label}`,
    getProgressLabel: ({label}) => `Exporting ${label}…`,
    deliverFile: (exportFiles, file) => exportFiles.shareFile(file),
    failureMessage: "The file was made, but sharing didn't start. Try again.",
  },
  print: {
    confirmLabel: 'Print Anyway',
    getFailureTitle: ({label}) => `Couldn't print the ${label}`,
    getProgressLabel: () => 'Preparing to print…',
    deliverFile: (exportFiles, {filePath}) => exportFiles.printPdf(filePath),
    failureMessage: "The file was made, but printing didn't start. Try again.",
  },
};

function createIdleState() {
  return {
    // The preview's content, from buildExcerpt.
    excerpt: null,
    previewController: null,
    previewFailure: null,
    // {label, controller} while a file is being made.
    job: null,
    // From 0 to 1, or null when unknown.
    progress: null,
    // {title, message}
    failure: null,
    skippedImages: [],
  };
}

// The Export screen's document, its preview, and the export in progress.
const Export = LibraryScoped.named('Export')
  .props({title: '', isGroup: false})
  .volatile(() => ({sheetPaths: [], ...createIdleState()}))
  .actions(self => {
    const {root} = self;
    const {exportFiles, libraryFiles} = getEnv(self);
    const getSheetAccess = () => ({
      libraryFiles,
      sessions: root.library.sessions,
    });

    function createSource() {
      return {
        title: self.title,
        libraryFiles,
        findAttachment: root.catalog.findAttachment,
        sheets: self.sheetPaths.map(path => ({
          path,
          readText: () => readSheetText(getSheetAccess(), path),
        })),
      };
    }

    // The screen already warns of the images that the preview has reached.
    function* confirmSkippedImages(skippedImages, delivery) {
      const shownNames = new Set(self.skippedImages.map(({name}) => name));
      self.skippedImages = skippedImages;
      if (skippedImages.every(({name}) => shownNames.has(name))) {
        return true;
      }
      return yield confirmAction(root, {
        ...describeSkippedImages(skippedImages, MAX_DIALOG_IMAGE_COUNT),
        label: delivery.confirmLabel,
      });
    }

    function* runJob(formatId, delivery) {
      if (self.job !== null) {
        return;
      }
      const format = EXPORT_FORMATS[formatId];
      const controller = new AbortController();
      const {signal} = controller;
      self.job = {label: delivery.getProgressLabel(format), controller};
      self.progress = 0;
      self.failure = null;
      let stepMessage = WRITE_FAILURE_MESSAGE;
      try {
        const {filePath, skippedImages} = yield exportDocument({
          source: createSource(),
          formatId,
          styleId: root.settings.exportStyle,
          paperSize: root.settings.paperSize,
          exportFiles,
          signal,
          onProgress: progress => !signal.aborted && self.setProgress(progress),
        });
        self.job = null;
        stepMessage = delivery.failureMessage;
        if (yield* confirmSkippedImages(skippedImages, delivery)) {
          yield delivery.deliverFile(exportFiles, {
            filePath,
            mimeType: format.mimeType,
          });
        }
      } catch (error) {
        if (!signal.aborted) {
          self.job = null;
          self.failure = {
            title: delivery.getFailureTitle(format),
            message: describeExportFailure(error, stepMessage),
          };
          root.reportError(error);
        }
      }
    }

    return {
      // `path` is a sheet or a group.
      openExport(path) {
        const {catalog, library, navigation, organizer} = root;
        self.closeExport();
        self.isGroup = path === '' || organizer.isGroup(path);
        self.title = self.isGroup
          ? getFileName(path) || library.name
          : getSheetName(path);
        self.sheetPaths = self.isGroup
          ? listGroupSheetPaths(catalog.sheetPaths, path)
          : [path];
        navigation.openScreen('Export');
        self.loadPreview();
      },

      closeExport() {
        self.previewController?.abort();
        self.cancelJob();
        Object.assign(self, createIdleState());
      },

      // Formats differ in the images that they hold, so each has its own excerpt.
      selectFormat(exportFormat) {
        root.settings.updateSettings({exportFormat});
        self.failure = null;
        self.loadPreview();
      },

      loadPreview: flow(function* () {
        self.previewController?.abort();
        self.previewController = new AbortController();
        self.previewFailure = null;
        const {signal} = self.previewController;
        try {
          const excerpt = yield buildExcerpt({
            source: createSource(),
            formatId: root.settings.exportFormat,
            signal,
          });
          if (!signal.aborted) {
            self.excerpt = excerpt;
            self.skippedImages = excerpt.skippedImages;
          }
        } catch (error) {
          if (!signal.aborted) {
            self.previewFailure = describeExportFailure(
              error,
              PREVIEW_FAILURE_MESSAGE,
            );
            root.reportError(error);
          }
        }
      }),

      exportFile: flow(function* () {
        yield* runJob(root.settings.exportFormat, DELIVERIES.share);
      }),

      printDocument: flow(function* () {
        yield* runJob('pdf', DELIVERIES.print);
      }),

      setProgress(progress) {
        self.progress = progress;
      },

      cancelJob() {
        self.job?.controller.abort();
        self.job = null;
      },

      shareSheetFile: flow(function* (path) {
        try {
          const bytes = yield readCurrentBytes(getSheetAccess(), path);
          const filePath = yield exportFiles.writeFile(
            getFileName(path),
            bytes,
          );
          yield exportFiles.shareFile({filePath, mimeType: 'text/markdown'});
        } catch (error) {
          root.reportError(error, `Couldn't share “${getSheetName(path)}”`);
        }
      }),
    };
  })
  .views(self => ({
    get canExport() {
      return self.job === null && !self.excerpt?.isEmpty;
    },
  }));

export default Export;
