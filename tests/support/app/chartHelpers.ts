import { act, screen, within } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ChartText } from '@/components/charts/ChartText';

export function tapChart(testID: string, point: { x: number; y: number }): void {
  act(() => fireGestureHandler(getByGestureTestId(`${testID}-tap`), [point]));
}

/** Text queries do not find Svg text. */
export function getChartTexts(testID: string): string[] {
  return within(screen.getByTestId(testID))
    .UNSAFE_getAllByType(ChartText)
    .map((text) => text.props.children);
}
