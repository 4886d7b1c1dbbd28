import { BackHandler } from 'react-native';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import type { UiPrimitives } from '../ports/UiPrimitives';

export const nativeUiPrimitives: UiPrimitives = {
  VectorGraphic: ({ pathData, strokeColor, strokeWidth, fillColor = 'none', ...frame }) => (
    <Svg {...frame} strokeLinecap="round" strokeLinejoin="round">
      <Path d={pathData} stroke={strokeColor} strokeWidth={strokeWidth} fill={fillColor} />
    </Svg>
  ),
  SafeAreaProvider: ({ children }) => (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
  ),
  useSafeAreaInsets,
  interceptBackPress(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      listener();
      return true;
    });
    return () => subscription.remove();
  },
};
