/** Shows an HTML document in a web view that runs no JavaScript and never navigates. */
import { useMemo, type ReactElement } from 'react';
import { Alert, Linking, StyleSheet } from 'react-native';
import { WebView, type WebViewNavigation } from 'react-native-webview';

import type { HtmlViewProps } from '../html';

const EXTERNAL_LINK_PATTERN = /^(https?|mailto|tel):/i;

/** The web view itself opens any URL outside this list, so every URL must reach `handleNavigation`. */
const ALL_ORIGINS = ['*'];

function handleNavigation({ url }: WebViewNavigation): boolean {
  if (EXTERNAL_LINK_PATTERN.test(url)) {
    Linking.openURL(url).catch(() => Alert.alert('No app on this phone can open that link.'));
  }
  return url.startsWith('about:blank');
}

export default function NativeHtmlView({ html, accessibilityLabel }: HtmlViewProps): ReactElement {
  const source = useMemo(() => ({ html }), [html]);
  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      style={styles.webView}
      source={source}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      setSupportMultipleWindows={false}
      originWhitelist={ALL_ORIGINS}
      onShouldStartLoadWithRequest={handleNavigation}
    />
  );
}

const styles = StyleSheet.create({
  // Avoids a white flash in the dark theme before the document has loaded.
  webView: { backgroundColor: 'transparent' },
});
