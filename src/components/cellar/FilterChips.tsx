import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ComponentProps,
  type ReactNode,
  type RefObject,
} from 'react';
import { useWindowDimensions, View, type LayoutRectangle, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { spacing } from '../../theme/scales';
import { Carousel } from '../common/Carousel';
import { Pill } from '../common/Pill';

const ScrollViewContext = createContext<RefObject<ScrollView | null>>({ current: null });

/** A row of FilterChips. */
export function FilterChipRow({ children }: { children: ReactNode }) {
  const scrollView = useRef<ScrollView>(null);
  return (
    <ScrollViewContext value={scrollView}>
      <Carousel ref={scrollView}>{children}</Carousel>
    </ScrollViewContext>
  );
}

/** A Pill that scrolls to the center of its row when selected, so that no filter is out of sight. */
export function FilterChip(pillProps: ComponentProps<typeof Pill>) {
  const { isSelected } = pillProps;
  const scrollView = useContext(ScrollViewContext);
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();
  const layout = useRef<LayoutRectangle>(null);
  const centerIfSelected = useCallback(() => {
    if (isSelected && layout.current) {
      const { x, width } = layout.current;
      const leftMargin = Math.max(spacing.gutter, (windowWidth - width) / 2);
      scrollView.current?.scrollTo({ x: Math.max(0, x - leftMargin), animated: !isMotionReduced });
    }
  }, [isSelected, scrollView, windowWidth, isMotionReduced]);
  useEffect(centerIfSelected, [centerIfSelected]);
  return (
    <View
      onLayout={event => {
        layout.current = event.nativeEvent.layout;
        centerIfSelected();
      }}
    >
      <Pill {...pillProps} />
    </View>
  );
}
