import { FontDisplay } from 'expo-font';
import { PixelRatio, Platform } from 'react-native';
import { bold, regular, semiBold } from './fontFiles';

const WEB = Platform.OS === 'web';

export const FONT_FILES = {
  'Inter-Regular': { uri: regular, display: FontDisplay.SWAP },
  'Inter-SemiBold': { uri: semiBold, display: FontDisplay.SWAP },
  'Inter-Bold': { uri: bold, display: FontDisplay.SWAP },
};

// A browser's text size setting reaches only what is measured in rem.
const rem = (points: number) => `${points / 16}rem` as unknown as number;

/** A length that grows with the device's text size. */
export const scaled = (points: number) =>
  WEB ? rem(points) : points * PixelRatio.getFontScale();

/** A `fixed` size is for text in a shape that can't grow with it. */
export const font = (
  weight: 'Regular' | 'SemiBold' | 'Bold',
  size: number,
  line: number,
  { fixed = false } = {},
) => ({
  fontFamily: WEB ? `Inter-${weight}, sans-serif` : `Inter-${weight}`,
  fontSize: WEB && !fixed ? rem(size) : size,
  lineHeight: WEB && !fixed ? rem(line) : line,
});
