import { useColorScheme } from 'react-native';
import { fonts } from './fonts';

/** @typedef {'info'|'warning'|'success'|'danger'|'violet'|'neutral'} Tone */

export const spacing = { none: 0, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { header: 24, card: 16, button: 14, input: 12, tile: 12, round: 999 };
export const sizes = { control: 52, target: 44 };

const type = {
  display: { fontFamily: fonts.extraBold, fontSize: 34, lineHeight: 40, letterSpacing: -0.8 },
  title: { fontFamily: fonts.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 24, letterSpacing: -0.2 },
  button: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  lead: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 23 },
  body: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  bodyBold: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  secondaryBold: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  captionBold: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
  // A lineHeight shifts the text of a single-line TextInput on iOS.
  input: { fontFamily: fonts.medium, fontSize: 16 },
};

const gradients = {
  header: ['#0B3524', '#11573A'],
  button: ['#157347', '#0F5C39'],
  welcome: ['#0B3524', '#0B3524', '#146B43'],
};

const brandColors = {
  brand: '#157347',
  brandDeep: '#0B3524',
  brandRaised: '#2A4F40',
  brandLight: '#5FD39A',
  accent: '#F6C343',
  accentLight: '#FFE29A',
  accentDark: '#DFA52B',
  onAccent: '#0B3524',
  onHeader: '#FFFFFF',
  onHeaderMuted: '#B5D2C3',
  headerControl: 'rgba(255, 255, 255, 0.13)',
  offline: '#26352F',
  scrim: 'rgba(4, 14, 10, 0.6)',
  white: '#FFFFFF',
  black: '#06140E',
};

const shadows = { floating: '0 10px 28px rgba(4, 14, 10, 0.24)' };

function buildTheme({ isDark, colors, tones }) {
  const toneColors = Object.entries(tones).map(([name, tone]) => [name, tone.text]);
  return {
    isDark,
    colors: { ...brandColors, ...colors, ...Object.fromEntries(toneColors) },
    tones,
    gradients,
    shadows,
    type,
    spacing,
    radii,
    sizes,
  };
}

// In a tone, `text` is readable on `fill` and on a surface; `solid` is for dots and bars.
export const lightTheme = buildTheme({
  isDark: false,
  colors: {
    background: '#F2F4F3',
    surface: '#FFFFFF',
    border: '#E1E7E4',
    inputBorder: '#D2DBD6',
    borderStrong: '#84948D',
    text: '#10201A',
    textMuted: '#566660',
    primary: '#157347',
    onPrimary: '#FFFFFF',
  },
  tones: {
    info: { text: '#0B5CAD', fill: '#E1EFFC', solid: '#3D8FDD' },
    warning: { text: '#8A4B00', fill: '#FDF0D3', solid: '#DF9A10' },
    success: { text: '#11643F', fill: '#DDF3E6', solid: '#157347' },
    danger: { text: '#B3261E', fill: '#FCE6E4', solid: '#D1392F' },
    violet: { text: '#5B35B1', fill: '#ECE6FB', solid: '#7650D0' },
    neutral: { text: '#46554F', fill: '#ECEFED', solid: '#84948D' },
  },
});

export const darkTheme = buildTheme({
  isDark: true,
  colors: {
    background: '#0D1512',
    surface: '#16221D',
    border: '#26352F',
    inputBorder: '#34463F',
    borderStrong: '#64786F',
    text: '#EDF4F0',
    textMuted: '#9DB0A7',
    primary: '#5FD39A',
    onPrimary: '#0B3524',
  },
  tones: {
    info: { text: '#8FC5FA', fill: '#15304A', solid: '#5CA8F0' },
    warning: { text: '#F5C66B', fill: '#3A2C0E', solid: '#F0B23A' },
    success: { text: '#7FDDAE', fill: '#133526', solid: '#5FD39A' },
    danger: { text: '#FFA8A0', fill: '#43191A', solid: '#F47A70' },
    violet: { text: '#C6B2F8', fill: '#2B2150', solid: '#A78BF0' },
    neutral: { text: '#BFCDC6', fill: '#24322C', solid: '#84948D' },
  },
});

/** Returns the theme that matches the system's light or dark setting. */
export function useTheme() {
  return useColorScheme() === 'dark' ? darkTheme : lightTheme;
}
