import {useRef, useState} from 'react';

// About the height of one quiz option or text field.
const OFFSET_TOLERANCE = 72;

/**
 * Tracks and moves the scroll position of the StepLayout that gets scrollProps.
 * The main content is that layout's children, which follow its topContent.
 */
export function useStepScroll() {
  const scrollRef = useRef(null);
  const [isMainContentVisible, setIsMainContentVisible] = useState(true);
  const metricsRef = useRef({
    offset: 0,
    viewHeight: Infinity,
    contentHeight: 0,
    topHeight: 0,
  });

  function updateMetrics(changes) {
    const {offset, viewHeight, contentHeight, topHeight} = Object.assign(
      metricsRef.current,
      changes,
    );
    const targetOffset = Math.min(topHeight, contentHeight - viewHeight);
    setIsMainContentVisible(offset >= targetOffset - OFFSET_TOLERANCE);
  }

  return {
    isMainContentVisible,
    scrollToMainContent: () =>
      scrollRef.current?.scrollTo({y: metricsRef.current.topHeight}),
    scrollToEnd: () => scrollRef.current?.scrollToEnd(),
    scrollProps: {
      scrollRef,
      onTopLayout: ({nativeEvent}) =>
        updateMetrics({topHeight: nativeEvent.layout.height}),
      onLayout: ({nativeEvent}) =>
        updateMetrics({viewHeight: nativeEvent.layout.height}),
      onScroll: ({nativeEvent}) =>
        updateMetrics({offset: nativeEvent.contentOffset.y}),
      onContentSizeChange: (contentWidth, contentHeight) =>
        updateMetrics({contentHeight}),
    },
  };
}
