import type { CalculatorRoute } from '../../navigation/routes/calculator';
import type { ScreenRegistry } from '../../navigation/screenRegistry';

// SKELETON: write `export const calculatorScreens: ScreenRegistry<CalculatorRoute> = { name: createLazyScreen(() => import('./XScreen'), 'XScreen') }`
export const calculatorScreens = {} as ScreenRegistry<CalculatorRoute>;
