import ModalScreen from '../../components/base/modal_screen';
import CloseButton from '../../components/header/close_button';

export default function ExportScreen() {
  return <ModalScreen title="Export" leading={<CloseButton />} />;
}
