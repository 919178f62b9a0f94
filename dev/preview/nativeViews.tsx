import type { HtmlViewProps, NativeViews } from '../../src/hooks/useNativeViews';

function HtmlView({ html, title, backgroundColor }: HtmlViewProps) {
  return (
    <iframe
      title={title}
      srcDoc={html}
      sandbox="allow-same-origin"
      style={{ flex: 1, width: '100%', border: 0, backgroundColor }}
    />
  );
}

export const NATIVE_VIEWS: NativeViews = { HtmlView };
