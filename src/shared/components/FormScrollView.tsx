import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  type ReactElement,
  type RefObject,
} from 'react';
import {
  Keyboard,
  ScrollView,
  type ScrollViewProps,
  type View,
} from 'react-native';
import { SPACING } from '../theme';

const ScrollToFieldContext = createContext<((field: View) => void) | null>(
  null,
);

/**
 * Keeps the focused field and its error line visible. iOS does not scroll
 * when the keyboard and the pinned footer shrink a scroll view.
 */
export function FormScrollView(
  props: Pick<
    ScrollViewProps,
    'bounces' | 'children' | 'contentContainerStyle'
  >,
): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  const scrollToField = useCallback((field: View) => {
    const viewport = scrollView.current?.getNativeScrollRef();
    viewport?.measureInWindow((_x, viewportY, _width, viewportHeight) =>
      field.measureInWindow((_fieldX, fieldY, _fieldWidth, fieldHeight) => {
        const coveredHeight =
          fieldY + fieldHeight + SPACING.md - (viewportY + viewportHeight);
        if (coveredHeight > 0) {
          scrollView.current?.scrollTo({
            y: scrollOffset.current + coveredHeight,
          });
        }
      }),
    );
  }, []);

  return (
    <ScrollToFieldContext value={scrollToField}>
      <ScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          scrollOffset.current = nativeEvent.contentOffset.y;
        }}
        {...props}
      />
    </ScrollToFieldContext>
  );
}

/** Returns the ref for a field's frame, which the enclosing `FormScrollView` shows while `isFocused`. */
export function useScrollIntoView(isFocused: boolean): RefObject<View | null> {
  const scrollToField = useContext(ScrollToFieldContext);
  const field = useRef<View>(null);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    function scrollIntoView(): void {
      if (field.current) {
        scrollToField?.(field.current);
      }
    }
    if (Keyboard.isVisible()) {
      scrollIntoView();
    }
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      scrollIntoView,
    );
    return () => subscription.remove();
  }, [isFocused, scrollToField]);

  return field;
}
