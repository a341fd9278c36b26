import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {HEADER_HEIGHT, MAX_BAR_FONT_SCALE} from '../../theme/metrics';
import Label from '../base/label';
import {useStore} from '../base/store_context';
import CollectionList from './collection_list';
import SettingsButton from './settings_button';

function TreeColumn() {
  const {library} = useStore();
  return (
    <>
      <View style={styles.bar}>
        <SettingsButton />
        <Label
          role="heading"
          variant="header"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.title}>
          {library.name}
        </Label>
      </View>
      <CollectionList />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    height: HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 4,
    paddingRight: 12,
  },
  title: {flex: 1},
});

export default observer(TreeColumn);
