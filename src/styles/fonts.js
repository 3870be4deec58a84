export const fonts = {
  medium: 'PlusJakartaSans-Medium',
  bold: 'PlusJakartaSans-Bold',
  extraBold: 'PlusJakartaSans-ExtraBold',
};

/** The argument of expo-font's `useFonts`. */
export const fontAssets = {
  [fonts.medium]: require('../../assets/fonts/PlusJakartaSans-Medium.ttf'),
  [fonts.bold]: require('../../assets/fonts/PlusJakartaSans-Bold.ttf'),
  [fonts.extraBold]: require('../../assets/fonts/PlusJakartaSans-ExtraBold.ttf'),
};
