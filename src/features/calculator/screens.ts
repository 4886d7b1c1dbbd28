import type { CalculatorRoute } from '../../navigation/routes/calculator';
import { createLazyScreen, type ScreenRegistry } from '../../navigation/screenRegistry';

export const calculatorScreens: ScreenRegistry<CalculatorRoute> = {
  calculator: createLazyScreen(() => import('./CalculatorScreen'), 'CalculatorScreen'),
  calculatorHistory: createLazyScreen(() => import('./HistoryScreen'), 'HistoryScreen'),
};
