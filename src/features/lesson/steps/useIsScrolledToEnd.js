import {useRef, useState} from 'react';

// About the height of the last quiz option.
const END_TOLERANCE = 72;

/** Returns whether a scroll view shows the end of its content, and the props that track it. */
export function useIsScrolledToEnd() {
  const [isScrolledToEnd, setIsScrolledToEnd] = useState(true);
  const metricsRef = useRef({
    offset: 0,
    viewHeight: Infinity,
    contentHeight: 0,
  });

  function updateMetrics(changes) {
    const {offset, viewHeight, contentHeight} = Object.assign(
      metricsRef.current,
      changes,
    );
    setIsScrolledToEnd(offset + viewHeight >= contentHeight - END_TOLERANCE);
  }

  const scrollProps = {
    onLayout: ({nativeEvent}) =>
      updateMetrics({viewHeight: nativeEvent.layout.height}),
    onScroll: ({nativeEvent}) =>
      updateMetrics({offset: nativeEvent.contentOffset.y}),
    onContentSizeChange: (contentWidth, contentHeight) =>
      updateMetrics({contentHeight}),
  };
  return {isScrolledToEnd, scrollProps};
}
