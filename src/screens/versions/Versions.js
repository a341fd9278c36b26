import ModalScreen from '../../components/base/modal_screen';
import CloseButton from '../../components/header/close_button';

export default function VersionsScreen() {
  return <ModalScreen title="Versions" leading={<CloseButton />} />;
}
