import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {HEADER_HEIGHT, MAX_BAR_FONT_SCALE} from '../../theme/metrics';
import Label from '../base/label';
import {useStore} from '../base/store_context';
import Touchable from '../base/touchable';
import BackButton from '../header/back_button';
import DashboardButton from '../header/dashboard_button';
import MoreButton from '../header/more_button';
import ViewSwitcher from '../header/view_switcher';
import SheetStatus from './sheet_status';

// Narrower than this, the status needs the width, and Dashboard is only under More.
const DASHBOARD_BUTTON_MIN_WIDTH = 360;

function PhoneHeader({tab}) {
  const {editor, layout, navigation} = useStore();
  return (
    <View style={styles.header}>
      <BackButton onPress={() => editor.goBack()} />
      <Touchable
        accessibilityHint="Shows the open sheets"
        onPress={() => navigation.openScreen('OpenSheets')}
        style={styles.titles}>
        <Label
          variant="rowTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.name}>
          {tab.name}
        </Label>
        <SheetStatus tab={tab} />
      </Touchable>
      <ViewSwitcher tab={tab} showsIcons />
      {layout.windowWidth >= DASHBOARD_BUTTON_MIN_WIDTH && (
        <DashboardButton tab={tab} />
      )}
      <MoreButton tab={tab} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
  },
  titles: {flex: 1, justifyContent: 'center', paddingRight: 8},
  // A right-to-left name stays above its status.
  name: {textAlign: 'left'},
});

export default observer(PhoneHeader);
