import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';
import {getAppAppearance} from '../overlays/appearance';
import Menu from '../overlays/menu';
import {mountOverlay} from '../overlays/overlay';
import {listenForLongPress, listenForTap} from './menu_gestures';

// Takes the props of @react-native-menu/menu.
export default function MenuView({
  ref,
  title,
  actions,
  themeVariant,
  shouldOpenOnLongPress = false,
  onPressAction,
  onOpenMenu,
  onCloseMenu,
  ...viewProps
}) {
  const viewRef = useRef(null);
  const [anchorRectangle, setAnchorRectangle] = useState(null);

  const closeMenu = useEffectEvent(() => {
    setAnchorRectangle(null);
    onCloseMenu?.();
  });

  const selectAction = useEffectEvent(({id, attributes}) => {
    if (!attributes?.keepsMenuPresented) {
      closeMenu();
    }
    onPressAction?.({nativeEvent: {event: id}});
  });

  const presentMenu = useEffectEvent(() => {
    onOpenMenu?.();
    return mountOverlay(
      <Menu
        title={title}
        actions={actions}
        anchorRectangle={anchorRectangle}
        appearance={
          ['light', 'dark'].includes(themeVariant)
            ? themeVariant
            : getAppAppearance()
        }
        onSelect={selectAction}
        onClose={closeMenu}
      />,
    );
  });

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

  useImperativeHandle(ref, () => ({
    show: () => setAnchorRectangle(viewRef.current.getBoundingClientRect()),
  }));

  return <View ref={viewRef} {...viewProps} />;
}
