import { useState } from 'react';
import { WebView } from 'react-native-webview';
import type { HtmlViewProps } from '../hooks/useNativeViews';

export function HtmlView({ html, title, backgroundColor }: HtmlViewProps) {
  const [rendererCrashCount, setRendererCrashCount] = useState(0);
  return (
    <WebView
      key={rendererCrashCount}
      source={{ html }}
      aria-label={title}
      style={{ backgroundColor }}
      javaScriptEnabled={false}
      domStorageEnabled={false}
      thirdPartyCookiesEnabled={false}
      cacheEnabled={false}
      // A URL outside originWhitelist would open in the browser without reaching the handler below.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={request => request.url === 'about:blank'}
      onRenderProcessGone={() => setRendererCrashCount(count => count + 1)}
    />
  );
}
