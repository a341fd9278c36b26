import ModalScreen from '../../components/base/modal_screen';
import CloseButton from '../../components/header/close_button';

export default function ConflictResolverScreen() {
  return <ModalScreen title="ConflictResolver" leading={<CloseButton />} />;
}
