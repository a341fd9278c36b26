import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {Pressable, Text, View} from 'react-native';
import {EDITOR_PAGE_HTML} from '../../src/editor/page_html';

// Messages cross the bridge asynchronously and in order.
function deliverLater(callback) {
  Promise.resolve().then(callback);
}

export function createFakeWebView(editorPage) {
  return function WebView({ref, ...props}) {
    const isEditor = props.source.html === EDITOR_PAGE_HTML;
    const channelRef = useRef(null);
    const onMessageRef = useRef(props.onMessage);
    onMessageRef.current = props.onMessage;

    useImperativeHandle(
      ref,
      () => ({
        postMessage: text =>
          deliverLater(() => channelRef.current.receiveText(text)),
        requestFocus() {},
      }),
      [],
    );

    useEffect(() => {
      if (!isEditor) {
        return undefined;
      }
      channelRef.current = editorPage.loadPage(data =>
        deliverLater(() => onMessageRef.current({nativeEvent: {data}})),
      );
      return channelRef.current.closeChannel;
    }, [isEditor]);

    return <View testID={isEditor ? 'editorWebView' : 'webView'} {...props} />;
  };
}

function listLeafActions(actions) {
  return actions.flatMap(action =>
    action.subactions ? listLeafActions(action.subactions) : [action],
  );
}

// openMenu in test/support/interactions.js fires onOpenMenu from a child.
export function MenuView({actions, onPressAction, children}) {
  const [isOpen, setIsOpen] = useState(false);
  const selectAction = ({id}) => {
    setIsOpen(false);
    onPressAction({nativeEvent: {event: id}});
  };
  return (
    <View onOpenMenu={() => setIsOpen(true)}>
      {children}
      {isOpen &&
        listLeafActions(actions).map(action => (
          <Pressable
            key={action.id}
            role="menuitem"
            aria-selected={action.state === 'on'}
            disabled={action.attributes?.disabled}
            onPress={() => selectAction(action)}>
            <Text>{action.title}</Text>
          </Pressable>
        ))}
    </View>
  );
}

// Tests pick a date by firing `change` on the element with its label.
export function DatePicker({value, onChange, accessibilityLabel}) {
  return (
    <View accessible aria-label={accessibilityLabel} onChange={onChange}>
      <Text>{value.toDateString()}</Text>
    </View>
  );
}
