import { useState } from 'react';
import { usePolling, usePreview } from '../usePreview';

const CONNECTION_GLYPHS = {
  wifi: 'wifi',
  cellular: 'signal_cellular_alt',
  other: 'lan',
  none: 'airplanemode_active',
};

/** React Native's StatusBar does nothing in a browser, so the bar looks at what is behind it. */
function isOverLightBackground(bar: HTMLElement): boolean {
  const { x, y, width, height } = bar.getBoundingClientRect();
  for (const element of document.elementsFromPoint(x + width / 2, y + height / 2)) {
    // Every gradient is dark.
    if (element instanceof SVGElement) return false;
    const [red = 0, , , alpha = 1] =
      getComputedStyle(element)
        .backgroundColor.match(/[\d.]+/g)
        ?.map(Number) ?? [];
    if (alpha > 0.5) return red > 180;
  }
  return false;
}

export function StatusBar() {
  const { clock, connectivity } = usePreview().phone;
  const [bar, setBar] = useState<HTMLElement | null>(null);
  usePolling();
  return (
    <div
      ref={setBar}
      className="status-bar"
      aria-hidden
      style={{ color: bar && isOverLightBackground(bar) ? '#0f172a' : '#fff' }}
    >
      {clock.getNow().toLocaleTimeString('en-GB', { timeStyle: 'short' })}
      <span>
        <span className="glyph">{CONNECTION_GLYPHS[connectivity.getConnectionType()]}</span>{' '}
        <span className="glyph">battery_full</span>
      </span>
    </div>
  );
}
