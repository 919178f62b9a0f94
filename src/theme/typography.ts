import type { TextStyle } from 'react-native';

export const TYPOGRAPHY = {
  display: { fontSize: 40, lineHeight: 44, fontWeight: '700' },
  headline: { fontSize: 26, lineHeight: 34, fontWeight: '700' },
  title: { fontSize: 20, lineHeight: 28, fontWeight: '700' },
  header: { fontSize: 18, lineHeight: 24, fontWeight: '500' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontSize: 15, lineHeight: 22 },
  action: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  caption: { fontSize: 13, lineHeight: 18 },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
