import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {HEADER_HEIGHT} from '../../theme/metrics';
import {useStore} from '../base/store_context';
import BarTitle from '../header/bar_title';
import CollectionList from './collection_list';
import SettingsButton from './settings_button';

function TreeColumn() {
  const {library} = useStore();
  return (
    <>
      <View style={styles.bar}>
        <SettingsButton />
        <BarTitle style={styles.title}>{library.name}</BarTitle>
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
