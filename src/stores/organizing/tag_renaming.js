import {getEnv} from 'mobx-state-tree';
import {planTagRename} from '../../files/organizing/tag_plan';
import {isValidTagName, normalizeTagName} from '../../markdown/tags';
import {formatCount} from '../../utils/formatting';
import {getComparisonKey} from '../../utils/paths';
import {confirmAction} from '../confirmation';
import {applyAndReportEdits} from './bulk_edits';

// Resolves to the new name, or to null for a cancellation.
async function askForTagName(root, oldName) {
  let newName = null;
  const isConfirmed = await root.prompt.askForText({
    title: 'Rename tag',
    message: 'Tags nested in it are renamed too.',
    label: 'Name',
    initialText: oldName,
    confirmLabel: 'Rename',
    submitText(text) {
      newName = normalizeTagName(text.replace(/^#/, ''));
      if (newName === '') {
        return 'Enter a name';
      }
      return isValidTagName(newName)
        ? null
        : 'A tag can contain only letters, digits, _, - and /';
    },
  });
  return isConfirmed ? newName : null;
}

function isMerge({catalog}, oldName, newName) {
  const newKey = getComparisonKey(newName);
  return (
    newKey !== getComparisonKey(oldName) &&
    catalog.tags.some(tag => tag.key === newKey)
  );
}

export async function renameTag(root, oldName) {
  const {organizer} = root;
  const {toasts} = getEnv(root);
  const newName = await askForTagName(root, oldName);
  if (newName === null || newName === oldName) {
    return;
  }
  const plan = await organizer.runCancellableTask('Checking tags', task =>
    planTagRename(organizer.fileContext, {oldName, newName, task}),
  );
  if (plan.edits.length === 0 && plan.unreadPaths.length === 0) {
    toasts.showToast(`No sheet has #${oldName} any more`);
    return;
  }
  const sheets = formatCount(plan.edits.length, 'sheet');
  const mergeNote = isMerge(root, oldName, newName)
    ? ` #${newName} exists already, so the two tags become one.`
    : '';
  const isConfirmed = await confirmAction(root, {
    title: `Rename #${oldName} to #${newName}?`,
    message: `${sheets} will change.${mergeNote}`,
    label: 'Rename',
  });
  if (!isConfirmed) {
    return;
  }
  root.browser.handleTagRename(oldName, newName);
  if (await applyAndReportEdits(root, {...plan, subject: 'tags'})) {
    toasts.showToast(`Renamed the tag in ${sheets}`);
  }
}
