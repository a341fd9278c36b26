import {getEnv} from 'mobx-state-tree';

export const CANCEL_BUTTON = {id: 'cancel', label: 'Cancel', style: 'cancel'};

// Resolves to whether the user chose the action called `label`.
export async function confirmAction(
  root,
  {label, style = 'default', ...content},
) {
  const answer = await getEnv(root).dialogs.showDialog({
    ...content,
    buttons: [CANCEL_BUTTON, {id: 'confirm', label, style}],
  });
  return answer === 'confirm';
}
