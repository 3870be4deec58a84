import { useSession } from '../context/SessionContext';

/** Wraps a screen so that it unmounts at sign-out, as it does under the root navigator. */
export function requireSession(Component) {
  return function SignedInScreen(props) {
    return useSession().user && <Component {...props} />;
  };
}
