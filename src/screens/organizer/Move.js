import ModalScreen from '../../components/base/modal_screen';
import CloseButton from '../../components/header/close_button';

export default function MoveScreen() {
  return <ModalScreen title="Move" leading={<CloseButton />} />;
}
