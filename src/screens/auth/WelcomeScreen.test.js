import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { WelcomeScreen } from './WelcomeScreen';

test.each([
  ['Get my free address', 'Register'],
  ['Sign in', 'SignIn'],
  ['Calculator', 'Calculator'],
  ['Rate sheet', 'RateSheet'],
])('"%s" opens %s', async (buttonName, routeName) => {
  const navigation = { navigate: jest.fn() };
  await renderAsync(<WelcomeScreen navigation={navigation} />);

  fireEvent.press(screen.getByRole('button', { name: buttonName }));

  expect(navigation.navigate).toHaveBeenCalledWith(routeName);
});
