import {observer} from 'mobx-react';
import {useEffect, useRef, useState} from 'react';
import {ScrollView, View} from 'react-native';
import {MAX_BAR_FONT_SCALE} from '../../theme/metrics';
import IconButton from '../base/icon_button';
import Label from '../base/label';
import {useStore} from '../base/store_context';
import {createStylesHook} from '../base/theme_context';
import Touchable from '../base/touchable';

// Keeps part of the previous tab in view.
const SCROLL_MARGIN = 60;

const TabItem = observer(function TabItem({tab, scrollViewRef, stripWidth}) {
  const styles = useStyles();
  const {tabs} = useStore();
  const [offsetX, setOffsetX] = useState(0);
  const isActive = tab === tabs.activeTab;

  useEffect(() => {
    if (isActive) {
      scrollViewRef.current.scrollTo({
        x: Math.max(0, offsetX - SCROLL_MARGIN),
        animated: false,
      });
    }
  }, [isActive, scrollViewRef, stripWidth, offsetX]);

  return (
    <View
      style={styles.tab}
      onLayout={event => setOffsetX(event.nativeEvent.layout.x)}>
      {isActive && <View style={styles.activeBackground} />}
      <Touchable
        role="tab"
        aria-selected={isActive}
        onPress={() => tabs.activateTab(tab)}
        style={styles.name}>
        <Label
          variant="excerpt"
          color={isActive ? 'text' : 'secondaryText'}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={isActive && styles.activeName}>
          {tab.name}
        </Label>
      </Touchable>
      <IconButton
        icon="x"
        size={15}
        color="secondaryText"
        label={`Close ${tab.name}`}
        onPress={() => tabs.closeTab(tab)}
      />
    </View>
  );
});

function TabStrip() {
  const styles = useStyles();
  const {tabs} = useStore();
  const scrollViewRef = useRef(null);
  // The status beside the strip narrows it, which can hide the active tab's end.
  const [stripWidth, setStripWidth] = useState(0);
  return (
    <ScrollView
      ref={scrollViewRef}
      role="tablist"
      aria-label="Open sheets"
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      onLayout={event => setStripWidth(event.nativeEvent.layout.width)}
      contentContainerStyle={styles.strip}>
      {tabs.openTabs.map(tab => (
        <TabItem
          key={tab.documentId}
          tab={tab}
          scrollViewRef={scrollViewRef}
          stripWidth={stripWidth}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createStylesHook(colors => ({
  strip: {paddingHorizontal: 12},
  tab: {flexDirection: 'row'},
  activeBackground: {
    position: 'absolute',
    inset: 0,
    marginVertical: 5,
    borderRadius: 9,
    backgroundColor: colors.field,
  },
  name: {maxWidth: 200, justifyContent: 'center', paddingLeft: 12},
  activeName: {fontWeight: '600'},
}));

export default observer(TabStrip);
