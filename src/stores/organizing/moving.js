// Renaming and moving sheets and groups.
import {getEnv} from 'mobx-state-tree';
import {getNameProblem} from '../../files/file_names';
import {
  findGroupCollision,
  findSheetCollision,
  getGroupNameProblem,
  getNestingProblem,
} from '../../files/organizing/destinations';
import {copySheetImages} from '../../files/organizing/image_copies';
import {planMove} from '../../files/organizing/move_plan';
import {readCurrentText} from '../../files/organizing/sheet_edits';
import {formatCount, formatGroupPath} from '../../utils/formatting';
import {
  getExtension,
  getParentPath,
  joinPath,
  removeSheetExtension,
} from '../../utils/paths';
import {CANCEL_BUTTON} from '../confirmation';
import {applyAndReportEdits} from './bulk_edits';

// Resolves to the message that says why the item cannot take toPath, or to null.
export async function findMoveProblem(root, fromPath, toPath) {
  const {libraryFiles} = getEnv(root);
  if (!root.organizer.isGroup(fromPath)) {
    return findSheetCollision(libraryFiles, toPath, fromPath);
  }
  return (
    getNestingProblem(root.catalog.directoryPaths, fromPath, toPath) ??
    findGroupCollision(libraryFiles, toPath, fromPath)
  );
}

// Resolves to 'update', 'skip', or another value for a cancellation.
async function askToUpdateLinks(root, plan, {name, isRename}) {
  if (plan.linkCount === 0) {
    return 'skip';
  }
  const links = formatCount(plan.linkCount, 'link');
  const sheets = formatCount(plan.linkingSheetCount, 'sheet');
  return getEnv(root).dialogs.showDialog({
    title: `Update ${links} in ${sheets}?`,
    message: `${
      isRename ? 'Renaming' : 'Moving'
    } “${name}” would otherwise break ${
      plan.linkCount === 1 ? 'it' : 'them'
    }. Nothing else in your text changes.`,
    buttons: [
      CANCEL_BUTTON,
      {id: 'skip', label: "Don't Update", style: 'default'},
      {id: 'update', label: 'Update Links', style: 'default'},
    ],
  });
}

function copyImages({organizer}, fromPath, toPath) {
  const context = organizer.fileContext;
  return organizer.runCancellableTask('Copying pictures', async task =>
    copySheetImages(context.libraryFiles, {
      text: await readCurrentText(context, {path: fromPath}),
      fromPath,
      toPath,
      task,
    }),
  );
}

export async function moveItem(root, fromPath, toPath) {
  const {organizer, catalog} = root;
  const name = organizer.getItemName(fromPath);
  const isRename = getParentPath(fromPath) === getParentPath(toPath);
  const plan = await organizer.runCancellableTask('Checking links', task =>
    planMove(organizer.fileContext, {fromPath, toPath, task}),
  );
  const answer = await askToUpdateLinks(root, plan, {name, isRename});
  if (!['update', 'skip'].includes(answer)) {
    return;
  }
  const hasImagesToCopy =
    !isRename &&
    !organizer.isGroup(fromPath) &&
    !plan.unreadPaths.includes(toPath);
  const copyPaths = hasImagesToCopy
    ? await copyImages(root, fromPath, toPath)
    : undefined;

  await root.library.sessions.moveItem(fromPath, toPath);
  await Promise.all([
    catalog.recordMove(fromPath, toPath),
    root.browser.handleMove(fromPath, toPath),
    root.goals.reloadGoals(),
  ]);
  const updatesLinks = answer === 'update';
  const isComplete = await applyAndReportEdits(root, {
    edits: plan.listEdits({updatesLinks, copyPaths}),
    unreadPaths: plan.unreadPaths,
    subject: 'links',
  });
  root.editor.sendMessage('invalidateImages');
  if (isComplete && (updatesLinks || !isRename)) {
    getEnv(root).toasts.showToast(
      isRename
        ? `Updated ${formatCount(plan.linkCount, 'link')}`
        : `Moved to ${formatGroupPath(
            getParentPath(toPath),
            root.library.name,
          )}`,
    );
  }
}

export async function renameItem(root, path) {
  const {libraryFiles} = getEnv(root);
  const isGroup = root.organizer.isGroup(path);
  const oldName = root.organizer.getItemName(path);
  let toPath = path;

  async function submitText(text) {
    const name =
      isGroup || text === oldName ? text : removeSheetExtension(text);
    const extension = isGroup ? '' : getExtension(path);
    toPath = joinPath(getParentPath(path), name + extension);
    if (toPath === path) {
      return null;
    }
    const getProblem = isGroup ? getGroupNameProblem : getNameProblem;
    return (
      getProblem(name, libraryFiles) ?? findMoveProblem(root, path, toPath)
    );
  }

  const isConfirmed = await root.prompt.askForText({
    title: isGroup ? 'Rename group' : 'Rename sheet',
    label: 'Name',
    initialText: oldName,
    confirmLabel: 'Rename',
    submitText,
  });
  if (isConfirmed && toPath !== path) {
    await moveItem(root, path, toPath);
  }
}
