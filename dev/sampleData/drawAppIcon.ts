import glyphMap from '@react-native-vector-icons/material-icons/glyphmaps/MaterialIcons.json';

export type GlyphName = keyof typeof glyphMap;

const ICON_SIZE_PX = 144;

/** Draws a round launcher icon. The Material Icons font must be loaded. */
export function drawAppIcon(glyphName: GlyphName, color: string): string {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: ICON_SIZE_PX,
    height: ICON_SIZE_PX,
  });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (context === null) throw new Error('canvas.getContext("2d") returned null');
  const radius = ICON_SIZE_PX / 2;
  context.fillStyle = color;
  context.arc(radius, radius, radius, 0, 2 * Math.PI);
  context.fill();
  context.fillStyle = '#FFFFFF';
  context.font = `${ICON_SIZE_PX * 0.56}px MaterialIcons-Regular`;
  context.textAlign = 'center';
  context.textBaseline = 'middle';
  context.fillText(String.fromCodePoint(glyphMap[glyphName]), radius, radius);
  return canvas.toDataURL();
}
