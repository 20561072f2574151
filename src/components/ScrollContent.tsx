import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useMemo,
  useRef,
} from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  View,
} from 'react-native';

import { SPACING } from '../theme/metrics';
import {
  ScrollContentContext,
  type ScrollContentControls,
} from './ScrollContentContext';

/** Keeps the field above an error message visible too. */
const REVEAL_TOP_MARGIN = 96;

interface Props {
  children: ReactNode;
  refreshControl?: ScrollViewProps['refreshControl'];
  /** A form's submit count. Each increment scrolls the first error into view again. */
  submitCount?: number;
}

/** A screen's scrolling body. It keeps the focused field and the first error in view. */
export function ScrollContent({
  children,
  refreshControl,
  submitCount = 0,
}: Props): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedViewRef = useRef<View>(null);
  const firstErrorRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const revealView = useCallback((view: View | null) => {
    if (!contentRef.current) return;
    view?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + SPACING.lg - viewport.height;
      const maxOffset = top - REVEAL_TOP_MARGIN;
      const offset = Math.max(
        0,
        minOffset,
        Math.min(viewport.offset, maxOffset),
      );
      scrollViewRef.current?.scrollTo({ y: offset });
    });
  }, []);

  const revealError = useCallback(
    (view: View) => {
      // Effects run in tree order, so the first caller in a frame is the topmost error.
      if (firstErrorRef.current) return;
      firstErrorRef.current = view;
      requestAnimationFrame(() => {
        revealView(view);
        firstErrorRef.current = null;
      });
    },
    [revealView],
  );

  const controls = useMemo<ScrollContentControls>(
    () => ({
      revealError,
      submitCount,
      setFocusedView: view => {
        focusedViewRef.current = view;
        revealView(view);
      },
    }),
    [revealError, revealView, submitCount],
  );

  function handleLayout(event: LayoutChangeEvent): void {
    viewportRef.current.height = event.nativeEvent.layout.height;
    revealView(focusedViewRef.current);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      contentContainerStyle={styles.container}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      scrollEventThrottle={100}
      onLayout={handleLayout}
      onScroll={event => {
        viewportRef.current.offset = event.nativeEvent.contentOffset.y;
      }}
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <ScrollContentContext value={controls}>{children}</ScrollContentContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
  },
});
