import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';

import { layout } from '@/constants/layout';

const DRAG_THRESHOLD = 8;
const LONG_PRESS_MS = 200;

export interface ChartTouch {
  x: number;
  y: number;
  width: number;
}

interface ChartCanvasProps {
  height: number;
  /** What the chart shows, in a sentence for screen readers. */
  summary: string;
  /** Called for a tap, a horizontal drag, and any drag after a long press. A vertical swipe still scrolls. */
  onTouch?: (touch: ChartTouch) => void;
  /** Tests address the tap gesture as `<testID>-tap`. */
  testID?: string;
  children: (width: number) => ReactNode;
}

/** An Svg as wide as its parent. */
export function ChartCanvas({ height, summary, onTouch, testID = 'chart', children }: ChartCanvasProps) {
  const { width: windowWidth } = useWindowDimensions();
  const [measuredWidth, setMeasuredWidth] = useState(0);
  // Until the first layout, and while the screen is hidden, assume the width of a card's content.
  const width = measuredWidth || windowWidth - 2 * (layout.screenPadding + layout.cardPadding);

  const reportTouch = ({ x, y }: { x: number; y: number }) => onTouch?.({ x, y, width });
  const hasListener = onTouch !== undefined;
  const createDrag = () => Gesture.Pan().enabled(hasListener).runOnJS(true).onStart(reportTouch).onUpdate(reportTouch);
  const gesture = Gesture.Race(
    createDrag().activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD]).failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD]),
    createDrag().activateAfterLongPress(LONG_PRESS_MS),
    Gesture.Tap().enabled(hasListener).runOnJS(true).onEnd(reportTouch).withTestId(`${testID}-tap`),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        role="img"
        aria-label={summary}
        testID={testID}
        collapsable={false}
        onLayout={(event) => setMeasuredWidth(event.nativeEvent.layout.width)}
      >
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      </View>
    </GestureDetector>
  );
}
