import {flow, getRoot, types} from 'mobx-state-tree';

// The dialog that asks for one line of text.
const Prompt = types
  .model('Prompt', {
    text: '',
    errorMessage: types.maybeNull(types.string),
    isSubmitting: false,
  })
  .volatile(() => ({options: null, resolveAnswer: null}))
  .actions(self => ({
    // `options` is {title, message, label, initialText, confirmLabel, inputMode,
    // submitText}. submitText(text) resolves to a message that keeps the dialog
    // open, or to null. Resolves to whether the dialog was confirmed.
    askForText(options) {
      self.finishPrompt(false);
      self.options = options;
      self.text = options.initialText ?? '';
      self.errorMessage = null;
      self.isSubmitting = false;
      getRoot(self).navigation.openScreen('Prompt');
      return new Promise(resolve => {
        self.resolveAnswer = resolve;
      });
    },

    setText(text) {
      self.text = text;
      self.errorMessage = null;
    },

    submitText: flow(function* () {
      if (self.isSubmitting) {
        return;
      }
      const root = getRoot(self);
      const {options} = self;
      let errorMessage;
      self.isSubmitting = true;
      try {
        errorMessage = yield Promise.resolve(
          options.submitText(self.text.trim()),
        );
      } catch (error) {
        root.reportError(error);
        errorMessage = "That didn't work. Check the folder and try again.";
      }
      // The user may have cancelled this prompt and opened another meanwhile.
      if (options !== self.options) {
        return;
      }
      self.isSubmitting = false;
      self.errorMessage = errorMessage;
      if (errorMessage === null) {
        self.finishPrompt(true);
        root.navigation.closeScreen('Prompt');
      }
    }),

    finishPrompt(isConfirmed) {
      self.resolveAnswer?.(isConfirmed);
      self.resolveAnswer = null;
    },
  }));

export default Prompt;
