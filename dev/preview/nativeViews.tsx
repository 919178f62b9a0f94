import type { HtmlViewProps, NativeViews } from '../../src/hooks/useNativeViews';

/** Roboto is Android's system font. Here it is a web font, which a frame does not inherit. */
function copyFontFaces(frame: HTMLIFrameElement) {
  const style = document.createElement('style');
  style.textContent = [...document.styleSheets]
    .flatMap(styleSheet => [...styleSheet.cssRules])
    .filter(rule => rule instanceof CSSFontFaceRule)
    .map(rule => rule.cssText)
    .join('');
  frame.contentDocument?.head.append(style);
}

function HtmlView({ html, title, backgroundColor }: HtmlViewProps) {
  return (
    <iframe
      title={title}
      onLoad={event => copyFontFaces(event.currentTarget)}
      srcDoc={html}
      sandbox="allow-same-origin"
      style={{ flex: 1, width: '100%', border: 0, backgroundColor }}
    />
  );
}

export const NATIVE_VIEWS: NativeViews = { HtmlView };
