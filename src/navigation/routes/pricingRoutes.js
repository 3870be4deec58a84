import { CalculatorScreen } from '../../screens/customer/pricing/CalculatorScreen';
import { RateSheetScreen } from '../../screens/customer/pricing/RateSheetScreen';

export const pricingRoutes = [
  { name: 'Calculator', component: CalculatorScreen },
  { name: 'RateSheet', component: RateSheetScreen },
];
