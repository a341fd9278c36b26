import ModalScreen from '../../components/base/modal_screen';
import CloseButton from '../../components/header/close_button';

export default function GoalEditorScreen() {
  return <ModalScreen title="GoalEditor" leading={<CloseButton />} />;
}
