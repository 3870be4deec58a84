import { NewPasswordScreen } from '../../screens/auth/NewPasswordScreen';
import { RegisterScreen } from '../../screens/auth/RegisterScreen';
import { ResetPasswordScreen } from '../../screens/auth/ResetPasswordScreen';
import { SignInScreen } from '../../screens/auth/SignInScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';

export const authRoutes = [
  { name: 'Welcome', component: WelcomeScreen },
  { name: 'SignIn', component: SignInScreen },
  { name: 'Register', component: RegisterScreen },
  { name: 'ResetPassword', component: ResetPasswordScreen },
  { name: 'NewPassword', component: NewPasswordScreen },
];
