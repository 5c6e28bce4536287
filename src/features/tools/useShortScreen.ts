import { useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 660;

/** On a small phone a tool shrinks its picture, so that its controls stay in sight. */
export function useShortScreen(): boolean {
  return useWindowDimensions().height < ROOMY_HEIGHT;
}
