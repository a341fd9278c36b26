import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {View} from 'react-native';
import Menu from '../overlays/menu';
import {mountOverlay} from '../overlays/overlay';
import {listenForLongPress, listenForTap} from './menu_gestures';

// Takes the props of @react-native-menu/menu that the app uses.
export default function MenuView({
  actions,
  themeVariant,
  shouldOpenOnLongPress = false,
  onPressAction,
  ...viewProps
}) {
  const viewRef = useRef(null);
  const [anchorRectangle, setAnchorRectangle] = useState(null);

  const closeMenu = () => setAnchorRectangle(null);

  const selectAction = useEffectEvent(({id}) => {
    closeMenu();
    onPressAction({nativeEvent: {event: id}});
  });

  const presentMenu = useEffectEvent(() =>
    mountOverlay(
      <Menu
        actions={actions}
        anchorRectangle={anchorRectangle}
        appearance={themeVariant}
        onSelect={selectAction}
        onClose={closeMenu}
      />,
    ),
  );

  useEffect(
    () => (anchorRectangle ? presentMenu() : undefined),
    [anchorRectangle],
  );

  useEffect(() => {
    const controller = new AbortController();
    const listenForGesture = shouldOpenOnLongPress
      ? listenForLongPress
      : listenForTap;
    listenForGesture(
      viewRef.current,
      rectangle =>
        setAnchorRectangle(openRectangle => openRectangle ?? rectangle),
      controller.signal,
    );
    return () => controller.abort();
  }, [shouldOpenOnLongPress]);

  return <View ref={viewRef} {...viewProps} />;
}
