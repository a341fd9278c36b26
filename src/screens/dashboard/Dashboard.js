import ModalScreen from '../../components/base/modal_screen';
import CloseButton from '../../components/header/close_button';

export default function DashboardScreen() {
  return <ModalScreen title="Dashboard" leading={<CloseButton />} />;
}
