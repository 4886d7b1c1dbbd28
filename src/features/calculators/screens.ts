import type { CalculatorsRoute } from '../../navigation/routes/calculators';
import { createLazyScreen, type ScreenRegistry } from '../../navigation/screenRegistry';

export const calculatorsScreens: ScreenRegistry<CalculatorsRoute> = {
  legalCalculator: createLazyScreen(() => import('./CalculatorFormScreen'), 'CalculatorFormScreen'),
  calculatorResult: createLazyScreen(
    () => import('./CalculatorResultScreen'),
    'CalculatorResultScreen',
  ),
};
