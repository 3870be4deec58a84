import { NewPasswordScreen } from '../screens/auth/NewPasswordScreen';
import { RegisterScreen } from '../screens/auth/RegisterScreen';
import { ResetPasswordScreen } from '../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { CalculatorScreen } from '../screens/customer/pricing/CalculatorScreen';
import { RateSheetScreen } from '../screens/customer/pricing/RateSheetScreen';

/** The first route is the one that opens. */
export const signedOutRoutes = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'SignIn', component: SignInScreen },
  { name: 'Register', component: RegisterScreen },
  { name: 'ResetPassword', component: ResetPasswordScreen },
  { name: 'NewPassword', component: NewPasswordScreen },
  { name: 'Calculator', component: CalculatorScreen },
  { name: 'RateSheet', component: RateSheetScreen },
];
