import { spacing } from '@spotlit/common/tokens';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type NativeScrollEvent } from 'react-native';

import { SCROLL_FADE_HEIGHT } from '@/components/ui/ScrollFade';

interface ResumingScrollViewProps {
  /** A fraction of the scrollable distance, applied once the content is laid out. */
  startPosition: number;
  onPositionChange?: (position: number) => void;
  children: ReactNode;
}

export function ResumingScrollView({
  startPosition,
  onPositionChange,
  children,
}: ResumingScrollViewProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const heights = useRef({ viewport: 0, content: 0 });
  const hasResumed = useRef(false);

  function recordHeight(name: 'viewport' | 'content', height: number): void {
    heights.current[name] = height;
    const { viewport, content } = heights.current;
    if (hasResumed.current || viewport === 0 || content === 0) return;
    hasResumed.current = true;
    scrollView.current?.scrollTo({
      y: startPosition * Math.max(content - viewport, 0),
      animated: false,
    });
  }

  function reportPosition({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const distance = contentSize.height - layoutMeasurement.height;
    if (distance > 0) onPositionChange?.(contentOffset.y / distance);
  }

  return (
    <ScrollView
      ref={scrollView}
      testID="lesson-content"
      indicatorStyle="white"
      scrollEventThrottle={100}
      contentContainerStyle={styles.content}
      onLayout={({ nativeEvent }) => recordHeight('viewport', nativeEvent.layout.height)}
      onContentSizeChange={(_width, height) => recordHeight('content', height)}
      onScroll={({ nativeEvent }) => reportPosition(nativeEvent)}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.screen,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.md,
    paddingBottom: SCROLL_FADE_HEIGHT,
  },
});
