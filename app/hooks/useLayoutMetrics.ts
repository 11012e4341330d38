import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useServices } from '@/store/AppContext';
import { GUTTER, LARGE_FONT_SCALE, MAX_COLUMN_WIDTH } from '@/theme/metrics';
import { MAX_FONT_SCALE } from '@/theme/typography';

export function useLayoutMetrics() {
  // Also renders again when the font scale changes.
  const { width, height } = useWindowDimensions();
  const fontScale = useServices().device.getFontScale();
  const insets = useSafeAreaInsets();

  return {
    windowHeight: height,
    /** Width of the content column between its gutters. */
    contentWidth: Math.min(width - insets.left - insets.right, MAX_COLUMN_WIDTH) - 2 * GUTTER,
    /** The factor by which a fixed-size box that holds text must grow. */
    fontScale: Math.min(Math.max(fontScale, 1), MAX_FONT_SCALE),
    isLargeText: fontScale >= LARGE_FONT_SCALE,
  };
}
