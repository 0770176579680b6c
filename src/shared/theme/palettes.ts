export const NIGHT_COLORS = {
  background: '#08111D',
  surface: '#111D2E',
  surfaceRaised: '#1A2940',
  border: '#24354D',
  text: '#F4F8FC',
  textSecondary: '#A3B3C8',
  accent: '#00BFFF',
  onAccent: '#04121F',
  otherWork: '#B19BFF',
  warning: '#FFB020',
  success: '#3DD67A',
  danger: '#FF7A70',
};

export type ColorName = keyof typeof NIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DAY_COLORS: Colors = {
  background: '#F2F5F9',
  surface: '#FFFFFF',
  surfaceRaised: '#E6EDF5',
  border: '#D5DEE9',
  text: '#0B1726',
  textSecondary: '#4A5B72',
  accent: '#00618F',
  onAccent: '#FFFFFF',
  otherWork: '#5B37C9',
  warning: '#874A00',
  success: '#116932',
  danger: '#B0231A',
};

/** Colours that are the same by day and by night. */
export const FIXED_COLORS = {
  scrim: '#000000A6',
  paper: '#FFFFFF',
  ink: '#0B1726',
  transparent: 'transparent',
};

/** The colours that carry a meaning, and can be used on their own tint. */
export const TONES = [
  'accent',
  'otherWork',
  'warning',
  'success',
  'danger',
  'textSecondary',
] as const;
export type Tone = (typeof TONES)[number];

/** Returns a #RRGGBB colour at 14% opacity. */
export function getTint(color: string): string {
  return `${color}24`;
}
