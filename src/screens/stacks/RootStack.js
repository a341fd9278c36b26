import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {observer} from 'mobx-react';
import {Platform} from 'react-native';
import {useStore} from '../../components/base/store_context';
import ConflictResolverScreen from '../conflicts/ConflictResolver';
import DashboardScreen from '../dashboard/Dashboard';
import DeletedSheetScreen from '../deleted_sheets/DeletedSheet';
import ExportScreen from '../export/Export';
import GoalEditorScreen from '../goals/GoalEditor';
import MoveScreen from '../organizer/Move';
import ProgressScreen from '../organizer/Progress';
import PromptScreen from '../prompt/Prompt';
import QuickOpenScreen from '../search/QuickOpen';
import SettingsScreen from '../settings/Settings';
import TableEditorScreen from '../tables/TableEditor';
import OpenSheetsScreen from '../tabs/OpenSheets';
import VersionsScreen from '../versions/Versions';
import WelcomeScreen from '../welcome/Welcome';
import WorkspaceScreen from '../workspace/Workspace';

const Stack = createNativeStackNavigator();

const OVERLAY_OPTIONS = {
  presentation: 'transparentModal',
  animation: 'fade',
  contentStyle: {backgroundColor: 'transparent'},
};

// Outside iOS a plain modal would detach the workspace, with its web view and lists.
const PHONE_MODAL_OPTIONS =
  Platform.OS === 'ios'
    ? {presentation: 'modal'}
    : {presentation: 'transparentModal', animation: 'slide_from_bottom'};

// ModalScreen draws the tablet's form sheet, because Android has none.
function getModalOptions(route, isMotionReduced) {
  if (route.params.isFormSheet) {
    return OVERLAY_OPTIONS;
  }
  return isMotionReduced
    ? {...PHONE_MODAL_OPTIONS, animation: 'fade'}
    : PHONE_MODAL_OPTIONS;
}

function RootStack() {
  const {layout, library} = useStore();
  const {isMotionReduced} = layout;
  return (
    <Stack.Navigator screenOptions={{headerShown: false}}>
      {library.isOpen ? (
        <>
          <Stack.Screen name="Workspace" component={WorkspaceScreen} />
          <Stack.Group
            screenOptions={({route}) =>
              getModalOptions(route, isMotionReduced)
            }>
            <Stack.Screen
              name="ConflictResolver"
              component={ConflictResolverScreen}
            />
            <Stack.Screen name="Dashboard" component={DashboardScreen} />
            <Stack.Screen name="DeletedSheet" component={DeletedSheetScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="GoalEditor" component={GoalEditorScreen} />
            <Stack.Screen name="Move" component={MoveScreen} />
            <Stack.Screen name="OpenSheets" component={OpenSheetsScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="TableEditor" component={TableEditorScreen} />
            <Stack.Screen name="Versions" component={VersionsScreen} />
          </Stack.Group>
          <Stack.Group screenOptions={OVERLAY_OPTIONS}>
            <Stack.Screen name="Progress" component={ProgressScreen} />
            <Stack.Screen name="Prompt" component={PromptScreen} />
            <Stack.Screen name="QuickOpen" component={QuickOpenScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
      )}
    </Stack.Navigator>
  );
}

export default observer(RootStack);
