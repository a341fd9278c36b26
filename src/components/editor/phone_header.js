import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {HEADER_HEIGHT, MAX_BAR_FONT_SCALE} from '../../theme/metrics';
import IconButton from '../base/icon_button';
import Label from '../base/label';
import {useStore} from '../base/store_context';
import Touchable from '../base/touchable';
import DashboardButton from '../header/dashboard_button';
import MoreButton from '../header/more_button';
import ViewSwitcher from '../header/view_switcher';
import SheetStatus from './sheet_status';

function PhoneHeader({tab}) {
  const {editor, navigation} = useStore();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        label="Back"
        size={26}
        onPress={() => editor.goBack()}
      />
      <Touchable
        accessibilityHint="Shows the open sheets"
        onPress={() => navigation.openScreen('OpenSheets')}
        style={styles.titles}>
        <Label
          variant="rowTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {tab.name}
        </Label>
        <SheetStatus tab={tab} />
      </Touchable>
      <ViewSwitcher tab={tab} showsIcons />
      <DashboardButton tab={tab} />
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
});

export default observer(PhoneHeader);
