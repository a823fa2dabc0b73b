import { useWindowDimensions } from 'react-native';

/** The narrowest window, in dp at 100% text size, in which side-by-side cells fit their longest words. */
const MIN_ROW_LAYOUT_WIDTH = 300;

/** Returns true when the text is too large for the window to show the cells of a row side by side. */
export function useIsStackedLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_ROW_LAYOUT_WIDTH;
}
