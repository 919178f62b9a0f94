export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'privacy' | 'neutral';

/** Three stops, from top to bottom. */
export type Gradient = readonly [string, string, string];

// The hero is dark in both themes.
const HERO_COLORS = {
  onHero: '#FFFFFF',
  onHeroMuted: '#DBEAFE',
  onHeroButton: '#1E3A8A',
  onDangerHeroMuted: '#FEE2E2',
  onDangerHeroButton: '#7F1D1D',
  heroSurface: 'rgba(255, 255, 255, 0.12)',
  heroTrack: 'rgba(255, 255, 255, 0.2)',
  heroHalo: 'rgba(255, 255, 255, 0.06)',
  destructive: '#DC2626',
  onDestructive: '#FFFFFF',
  ripple: 'rgba(148, 163, 184, 0.3)',
  scrim: 'rgba(2, 6, 23, 0.6)',
};

export const DANGER_GRADIENT: Gradient = ['#450A0A', '#6B1212', '#991B1B'];

export const RING_COLORS = {
  success: '#34D399',
  warning: '#FDBA74',
  danger: '#FB7185',
  progress: '#7DD3FC',
};

export const LIGHT_PALETTE = {
  colors: {
    ...HERO_COLORS,
    background: '#F1F5F9',
    surface: '#FFFFFF',
    border: '#E2E8F0',
    outline: '#64748B',
    text: '#0F172A',
    textMuted: '#475569',
    primary: '#2563EB',
    onPrimary: '#FFFFFF',
    toast: '#0F172A',
    onToast: '#F8FAFC',
    toastAction: '#93C5FD',
    info: '#1D4ED8',
    success: '#047857',
    warning: '#9A3412',
    danger: '#B91C1C',
    privacy: '#6D28D9',
    neutral: '#475569',
  },
  /** The background on which `colors[tone]` is drawn. */
  toneBackgrounds: {
    info: '#DBEAFE',
    success: '#D1FAE5',
    warning: '#FFEDD5',
    danger: '#FEE2E2',
    privacy: '#EDE9FE',
    neutral: '#E2E8F0',
  },
  /** Saturated colours for stripes, bars and charts. Not for text. */
  toneAccents: {
    info: '#2563EB',
    success: '#059669',
    warning: '#F97316',
    danger: '#DC2626',
    privacy: '#8B5CF6',
    neutral: '#64748B',
  },
  heroGradient: ['#172554', '#1E3A8A', '#1D4ED8'] as Gradient,
};

export type Palette = typeof LIGHT_PALETTE;

export type ColorName = keyof Palette['colors'];

export const DARK_PALETTE: Palette = {
  colors: {
    ...HERO_COLORS,
    background: '#0F172A',
    surface: '#1E293B',
    border: '#334155',
    outline: '#94A3B8',
    text: '#F8FAFC',
    textMuted: '#A8B5C8',
    primary: '#60A5FA',
    onPrimary: '#0F172A',
    toast: '#E2E8F0',
    onToast: '#0F172A',
    toastAction: '#1D4ED8',
    info: '#93C5FD',
    success: '#6EE7B7',
    warning: '#FDBA74',
    danger: '#FCA5A5',
    privacy: '#C4B5FD',
    neutral: '#CBD5E1',
  },
  toneBackgrounds: {
    info: '#1E3560',
    success: '#12403A',
    warning: '#472E1E',
    danger: '#4C2129',
    privacy: '#352A63',
    neutral: '#334155',
  },
  toneAccents: { ...LIGHT_PALETTE.toneAccents, info: '#60A5FA', success: '#34D399' },
  heroGradient: ['#0B1226', '#172554', '#1E3A8A'],
};
