const light = {
  canvas: '#F5F7FA',
  surface: '#FFFFFF',
  line: '#DFE5EC',
  inputEdge: '#7C8A9C',
  text: '#0E1B2A',
  muted: '#55657A',
  mutedTint: '#E9EDF3',
  accent: '#0B6B6B',
  onAccent: '#FFFFFF',
  accentTint: '#E3F3F1',
  warning: '#8A5300',
  warningTint: '#FFF3DC',
  danger: '#B3261E',
  dangerTint: '#FDECEA',
  scrim: 'rgba(14, 27, 42, 0.45)',
};

export type Colors = typeof light;
export type ColorName = keyof Colors;

const dark: Colors = {
  canvas: '#0B1219',
  surface: '#141E29',
  line: '#263444',
  inputEdge: '#66788D',
  text: '#E8EEF5',
  muted: '#9AABBF',
  mutedTint: '#222F3E',
  accent: '#4FD1C0',
  onAccent: '#06211E',
  accentTint: '#12332F',
  warning: '#F5C16C',
  warningTint: '#36290F',
  danger: '#FF9E94',
  dangerTint: '#3D1815',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

export const palettes = { light, dark };

export type Tone = 'neutral' | 'accent' | 'warning' | 'danger';
export const tones: Record<Tone, { ink: ColorName; fill: ColorName }> = {
  neutral: { ink: 'muted', fill: 'mutedTint' },
  accent: { ink: 'accent', fill: 'accentTint' },
  warning: { ink: 'warning', fill: 'warningTint' },
  danger: { ink: 'danger', fill: 'dangerTint' },
};

export const space = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 } as const;
export type Space = keyof typeof space;

export const radius = { badge: 8, control: 12, card: 16, round: 999 } as const;

export type Weight = 400 | 500 | 600 | 700;
export const typeScale = {
  rate: { fontSize: 28, lineHeight: 34, letterSpacing: -0.5, weight: 700 },
  title: { fontSize: 26, lineHeight: 32, letterSpacing: -0.4, weight: 700 },
  heading: { fontSize: 17, lineHeight: 24, letterSpacing: 0, weight: 600 },
  body: { fontSize: 15, lineHeight: 22, letterSpacing: 0, weight: 400 },
  label: { fontSize: 14, lineHeight: 20, letterSpacing: 0, weight: 600 },
  small: { fontSize: 13, lineHeight: 18, letterSpacing: 0, weight: 400 },
  tiny: { fontSize: 12, lineHeight: 16, letterSpacing: 0, weight: 600 },
} as const;

/** How far text follows the phone's setting. A long word in a title just fits a small phone at 1.5. */
export const maxTextScale = { usual: 2, title: 1.5, pinned: 1.3 } as const;

export const minTarget = 44;
export const controlHeight = 48;
/** From this width on there is a sidebar, and screens have two columns. */
export const wideFrom = 900;
export const sidebarWidth = 232;
/** Under this width, the smallest phones', rows of four or five set their labels closer. */
export const tightUnder = 360;
