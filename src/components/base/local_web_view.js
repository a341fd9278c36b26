import {useViews} from './store_context';

// A URL outside originWhitelist would open in the system browser without a tap.
const ALL_ORIGINS = ['*'];

function isLocalPage({url}) {
  return url === 'about:blank';
}

// A web view that shows its `source` HTML and never navigates.
export default function LocalWebView(webViewProps) {
  const {WebView} = useViews();
  return (
    <WebView
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={isLocalPage}
      setSupportMultipleWindows={false}
      allowsLinkPreview={false}
      automaticallyAdjustContentInsets={false}
      {...webViewProps}
    />
  );
}
