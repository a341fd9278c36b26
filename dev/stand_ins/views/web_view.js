import {
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
} from 'react';
import {StyleSheet, View} from 'react-native';

// A policy in a <meta> element governs only what follows it, so this script runs
// and the page's own policy stays as it is on a phone.
const BRIDGE_SCRIPT = `<script>
window.ReactNativeWebView = {postMessage: text => parent.postMessage(String(text), '*')};
</script>`;
const DOCTYPE_PATTERN = /^\s*(<!doctype[^>]*>)?/i;
const FRAME_STYLE = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  border: 0,
};

// Takes the props and ref methods of react-native-webview that the app uses.
export default function WebView({
  ref,
  source: {html},
  accessibilityLabel,
  testID,
  style,
  containerStyle,
  onMessage,
  onShouldStartLoadWithRequest,
}) {
  const frameRef = useRef(null);
  const frameHtml = useMemo(
    () => html.replace(DOCTYPE_PATTERN, `$&${BRIDGE_SCRIPT}`),
    [html],
  );

  const receiveMessage = useEffectEvent(({source, data}) => {
    if (source === frameRef.current.contentWindow) {
      onMessage?.({nativeEvent: {data}});
    }
  });

  // On a phone, a tap on a button leaves the keyboard focus in the web view.
  const retainFocus = useEffectEvent(event => {
    if (
      document.activeElement === frameRef.current &&
      !event.target.closest('input, textarea')
    ) {
      event.preventDefault();
    }
  });

  // The frame never navigates: a link scrolls to its fragment or is only reported.
  function handleLinkClick(event) {
    const link = event.target.closest('a[href]');
    if (!link || event.defaultPrevented) {
      return;
    }
    event.preventDefault();
    const url = link.getAttribute('href');
    if (url.startsWith('#')) {
      link.ownerDocument.getElementById(url.slice(1))?.scrollIntoView();
    } else {
      onShouldStartLoadWithRequest?.({
        url,
        navigationType: 'click',
        isTopFrame: true,
      });
    }
  }

  function handleLoad() {
    frameRef.current.contentWindow.addEventListener('click', handleLinkClick);
  }

  useLayoutEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    window.addEventListener('message', event => receiveMessage(event), {
      signal,
    });
    window.addEventListener('mousedown', event => retainFocus(event), {
      capture: true,
      signal,
    });
    return () => controller.abort();
  }, []);

  useImperativeHandle(
    ref,
    () => ({
      postMessage: text =>
        frameRef.current?.contentWindow.postMessage(String(text), '*'),
      requestFocus: () => frameRef.current?.contentWindow.focus(),
    }),
    [],
  );

  return (
    <View style={[styles.container, containerStyle, style]} testID={testID}>
      <iframe
        ref={frameRef}
        title={accessibilityLabel ?? 'Web view'}
        srcDoc={frameHtml}
        style={FRAME_STYLE}
        onLoad={handleLoad}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flex: 1, overflow: 'hidden'},
});
