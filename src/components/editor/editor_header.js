import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {HEADER_HEIGHT, MAX_BAR_FONT_SCALE} from '../../theme/metrics';
import IconButton from '../base/icon_button';
import Label from '../base/label';
import {useStore} from '../base/store_context';
import ViewSwitcher from '../header/view_switcher';
import SheetStatus from './sheet_status';

function EditorHeader({tab}) {
  const {layout} = useStore();
  return (
    <View style={styles.header}>
      <IconButton
        icon="chevron-left"
        label="Back"
        size={26}
        onPress={layout.showLibrary}
      />
      <View style={styles.titles}>
        <Label
          role="heading"
          variant="rowTitle"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {tab.name}
        </Label>
        <SheetStatus tab={tab} />
      </View>
      <ViewSwitcher tab={tab} showsIcons={!layout.isTablet} />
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
  titles: {flex: 1, paddingRight: 8},
});

export default observer(EditorHeader);
