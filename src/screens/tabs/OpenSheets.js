import {observer} from 'mobx-react';
import {ScrollView, StyleSheet, View} from 'react-native';
import Card from '../../components/base/card';
import HomeBarSpacer from '../../components/base/home_bar_spacer';
import IconButton from '../../components/base/icon_button';
import ModalScreen from '../../components/base/modal_screen';
import Row from '../../components/base/row';
import {useStore} from '../../components/base/store_context';
import CloseButton from '../../components/header/close_button';
import {SCREEN_MARGIN} from '../../theme/metrics';
import {formatGroupPath} from '../../utils/formatting';
import {getParentPath} from '../../utils/paths';

// The phone's counterpart of the tab strip.
function OpenSheetsScreen({navigation}) {
  const {library, tabs} = useStore();

  function showTab(tab) {
    tabs.activateTab(tab);
    navigation.goBack();
  }

  function closeTab(tab) {
    tabs.closeTab(tab);
    if (tabs.openTabs.length === 0) {
      navigation.goBack();
    }
  }

  return (
    <ModalScreen
      title="Open Sheets"
      trailing={<CloseButton label="Done" isPrimary />}>
      <ScrollView contentContainerStyle={styles.content}>
        <Card>
          {tabs.openTabs.map(tab => (
            <View key={tab.documentId} style={styles.row}>
              <Row
                icon="file-text"
                title={tab.name}
                subtitle={formatGroupPath(
                  getParentPath(tab.path),
                  library.name,
                )}
                color={tab === tabs.activeTab ? 'accent' : 'text'}
                iconColor={tab === tabs.activeTab ? 'accent' : 'secondaryText'}
                aria-label={tab.name}
                aria-selected={tab === tabs.activeTab}
                onPress={() => showTab(tab)}
                style={styles.title}
              />
              <IconButton
                icon="x"
                size={18}
                color="secondaryText"
                label={`Close ${tab.name}`}
                onPress={() => closeTab(tab)}
              />
            </View>
          ))}
        </Card>
        <HomeBarSpacer />
      </ScrollView>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  content: {padding: SCREEN_MARGIN, paddingTop: 4},
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: 4},
  title: {flex: 1},
});

export default observer(OpenSheetsScreen);
