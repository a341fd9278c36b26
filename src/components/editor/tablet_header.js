import {observer} from 'mobx-react';
import {View} from 'react-native';
import {SCREEN_MARGIN} from '../../theme/metrics';
import IconButton from '../base/icon_button';
import {useStore} from '../base/store_context';
import {createStylesHook} from '../base/theme_context';
import BackButton from '../header/back_button';
import CommandButton from '../header/command_button';
import DashboardButton from '../header/dashboard_button';
import HeaderBar from '../header/header_bar';
import MoreButton from '../header/more_button';
import ViewSwitcher from '../header/view_switcher';
import TabStrip from '../tabs/tab_strip';
import SheetStatus from './sheet_status';

// Narrower than this, Find and Export are only in the More menu.
const ALL_BUTTONS_MIN_WIDTH = 600;
const VIEW_LABELS_MIN_WIDTH = 430;

function TabletHeader({tab}) {
  const styles = useStyles();
  const {editor, layout, links} = useStore();
  const {documentWidth, isLibraryVisible} = layout;
  const showsAllButtons =
    documentWidth >= ALL_BUTTONS_MIN_WIDTH && editor.shownTab !== null;
  const leading = (
    <>
      <IconButton
        icon="panel-left"
        label={isLibraryVisible ? 'Hide library' : 'Show library'}
        onPress={() => layout.setLibraryPaneHidden(isLibraryVisible)}
      />
      {links.canGoBack && <BackButton onPress={() => links.goBack()} />}
    </>
  );
  const trailing = (
    <>
      {showsAllButtons && <CommandButton commandId="find" />}
      <DashboardButton tab={tab} />
      {showsAllButtons && <CommandButton commandId="showExport" />}
      <MoreButton tab={tab} />
    </>
  );
  return (
    <View style={styles.header}>
      <HeaderBar leading={leading} trailing={trailing}>
        <ViewSwitcher
          tab={tab}
          showsIcons={documentWidth < VIEW_LABELS_MIN_WIDTH}
        />
      </HeaderBar>
      <View style={styles.tabRow}>
        <TabStrip />
        <SheetStatus tab={tab} style={styles.status} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {borderBottomWidth: 1, borderBottomColor: colors.border},
  tabRow: {flexDirection: 'row', alignItems: 'center', paddingBottom: 2},
  status: {flexShrink: 0, paddingLeft: 8, paddingRight: SCREEN_MARGIN},
}));

export default observer(TabletHeader);
