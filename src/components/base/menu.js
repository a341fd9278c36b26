import {Platform} from 'react-native';
import {useViews} from './store_context';
import {useTheme} from './theme_context';

function getItemId(item) {
  return item.id ?? item.label;
}

function createAction(item, colors) {
  const checkState = item.isChecked ? 'on' : 'off';
  return {
    id: getItemId(item),
    title: item.label,
    image: Platform.OS === 'ios' ? item.symbol : undefined,
    imageColor: item.isDestructive ? colors.danger : colors.text,
    state: item.isChecked === undefined ? undefined : checkState,
    attributes: {
      destructive: item.isDestructive === true,
      disabled: item.isDisabled === true,
    },
    subactions: item.items?.map(subitem => createAction(subitem, colors)),
  };
}

// Android shows an inline section as a submenu, so there the list is flat.
function createActions(sections, colors) {
  const actionSections = sections
    .filter(items => items.length > 0)
    .map(items => items.map(item => createAction(item, colors)));
  if (Platform.OS === 'android') {
    return actionSections.flat();
  }
  // The iOS view receives only two levels of actions, and an inline section is one
  // of them, so a section with a submenu goes in at the top level.
  return actionSections.flatMap((subactions, index) =>
    subactions.some(action => action.subactions)
      ? subactions
      : {id: `section:${index}`, title: '', displayInline: true, subactions},
  );
}

// The system's menu, opened by a tap or a long press on `children`. `sections` is
// a list of lists of {id, label, symbol, isChecked, isDestructive, isDisabled,
// onSelect}, where `symbol` is an SF Symbol and `id` defaults to the label. An
// item with `items` is a submenu; both platforms allow one level of them.
export default function Menu({
  sections,
  opensOnLongPress = false,
  children,
  ...viewProps
}) {
  const {MenuView} = useViews();
  const {colors, isDark} = useTheme();
  const selectItem = ({nativeEvent}) =>
    sections
      .flat()
      .flatMap(item => item.items ?? item)
      .find(item => getItemId(item) === nativeEvent.event)
      .onSelect();
  return (
    <MenuView
      actions={createActions(sections, colors)}
      onPressAction={selectItem}
      shouldOpenOnLongPress={opensOnLongPress}
      themeVariant={isDark ? 'dark' : 'light'}
      {...viewProps}>
      {children}
    </MenuView>
  );
}
