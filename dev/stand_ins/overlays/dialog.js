import {useId, useLayoutEffect, useRef} from 'react';
import pLimit from 'p-limit';
import {getAppAppearance} from './appearance';
import {interceptKeys, mountOverlay} from './overlay';

const MAX_ROW_LABEL_LENGTH = 12;

const enqueueDialog = pLimit(1);

// As on iOS: two short buttons share a row with Cancel first; otherwise it is last.
function arrangeButtons(buttons) {
  const cancelButtons = buttons.filter(({style}) => style === 'cancel');
  const otherButtons = buttons.filter(({style}) => style !== 'cancel');
  const isRow =
    buttons.length === 2 &&
    buttons.every(({label}) => label.length <= MAX_ROW_LABEL_LENGTH);
  return isRow
    ? {layout: 'row', orderedButtons: [...cancelButtons, ...otherButtons]}
    : {layout: 'column', orderedButtons: [...otherButtons, ...cancelButtons]};
}

function Dialog({title, message, buttons, appearance, onClose}) {
  const dialogRef = useRef(null);
  const messageId = useId();
  const {layout, orderedButtons} = arrangeButtons(buttons);

  useLayoutEffect(() => {
    dialogRef.current.showModal();
    dialogRef.current.focus();
  }, []);
  useLayoutEffect(() => interceptKeys({Escape: () => onClose(null)}));

  return (
    <dialog
      ref={dialogRef}
      className="system-surface system-dialog"
      data-appearance={appearance}
      role="alertdialog"
      aria-label={title}
      aria-describedby={messageId}
      tabIndex={-1}
      onClick={event => event.target === dialogRef.current && onClose(null)}>
      <header>
        <h2>{title}</h2>
        {message ? <p id={messageId}>{message}</p> : null}
      </header>
      <footer data-layout={layout}>
        {orderedButtons.map(({id, label, style}) => (
          <button key={id} data-style={style} onClick={() => onClose(id)}>
            {label}
          </button>
        ))}
      </footer>
    </dialog>
  );
}

function presentDialog({title, message, buttons}) {
  const {activeElement} = document;
  const focusedElement =
    activeElement.contentDocument?.activeElement ?? activeElement;
  return new Promise(resolve => {
    const removeOverlay = mountOverlay(
      <Dialog
        title={title}
        message={message}
        buttons={buttons}
        appearance={getAppAppearance()}
        onClose={buttonId => {
          removeOverlay();
          focusedElement.focus({preventScroll: true});
          resolve(buttonId);
        }}
      />,
    );
  });
}

// Shows one dialog at a time, in the order of the calls.
export function showDialog(options) {
  return enqueueDialog(presentDialog, options);
}
