import { useWindowDimensions } from 'react-native';
import { spacing } from '../../../styles';

/** With several slides in a row, leaves room for the edge of the next one, which shows that the row scrolls. */
export function useSlideWidth(slideCount: number): number {
  const { width } = useWindowDimensions();
  return width - 2 * (slideCount > 1 ? spacing.xl : spacing.lg);
}
