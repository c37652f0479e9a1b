import type { TextStyle, ViewStyle } from 'react-native';

/** Fills and strokes. Words take their colour from `textColors`, which are dark enough to read. */
export const colors = {
  action: '#3FD46B',
  actionPressed: '#37BE6A',
  ink: '#0B111B',
  onTrip: '#2A6CA1',
  arrived: '#F5A623',
  danger: '#E5484D',
  surface: '#FFFFFF',
  muted: '#F5F6F7',
  border: '#E4E6EA',
  idle: '#9AA0A6',
  scrim: 'rgba(11, 17, 27, 0.45)',
} as const;

/** Each but `inverse` is above 4.5:1 on white, on `muted` and on its own tint. */
export const textColors = {
  ink: colors.ink,
  secondary: '#5F6673',
  green: '#17753A',
  amber: '#8A5A00',
  red: '#C22F34',
  blue: colors.onTrip,
  inverse: colors.surface,
} as const;
export type TextColor = keyof typeof textColors;

/** A pale fill with the colour of what is written on it. Opaque, so that it also works over the map. */
export const tones = {
  neutral: { fill: colors.muted, text: 'ink' },
  green: { fill: '#E4F9EA', text: 'green' },
  amber: { fill: '#FEF2E0', text: 'amber' },
  red: { fill: '#FCE9EA', text: 'red' },
  blue: { fill: '#E5EDF4', text: 'blue' },
} as const satisfies Record<string, { fill: string; text: TextColor }>;
export type Tone = keyof typeof tones;

export const typography = {
  /** The one figure on a screen that is read at arm's length, such as the cash to hand over. */
  figure: { fontSize: 40, lineHeight: 48, fontWeight: '700', letterSpacing: -0.8 },
  display: { fontSize: 32, lineHeight: 36, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  strong: { fontSize: 16, lineHeight: 24, fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 24, fontWeight: '500' },
  caption: { fontSize: 14, lineHeight: 20, fontWeight: '500' },
  captionStrong: { fontSize: 14, lineHeight: 20, fontWeight: '700' },
  label: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radius = { small: 12, button: 16, card: 20, sheet: 24, round: 999 } as const;

export const sizes = { touch: 44, control: 56, content: 560 } as const;

export const durationsMs = { normal: 250, slow: 400 } as const;

/** Only for what floats above the map or the page. */
export const floating = { boxShadow: '0 4px 16px rgba(11, 17, 27, 0.14)' } as const satisfies ViewStyle;

/** Keeps content to a readable width, centred, on a tablet or a wide window. */
export const column = {
  width: '100%',
  maxWidth: sizes.content,
  alignSelf: 'center',
} as const satisfies ViewStyle;
