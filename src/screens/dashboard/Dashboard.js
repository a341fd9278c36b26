import {observer} from 'mobx-react';
import {useEffect} from 'react';
import LoadingState from '../../components/base/loading_state';
import ModalScreen from '../../components/base/modal_screen';
import {useStore} from '../../components/base/store_context';
import DashboardList from '../../components/dashboard/dashboard_list';
import CloseButton from '../../components/header/close_button';

function DashboardScreen() {
  const {dashboard} = useStore();
  useEffect(() => dashboard.startTracking(), [dashboard]);

  return (
    <ModalScreen
      title="Dashboard"
      trailing={<CloseButton label="Done" isPrimary />}>
      {dashboard.analysis === null || dashboard.tab === null ? (
        <LoadingState message="Counting…" />
      ) : (
        <DashboardList />
      )}
    </ModalScreen>
  );
}

export default observer(DashboardScreen);
