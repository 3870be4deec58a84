import { Linking } from 'react-native';
import { formatPhone } from './format';
import { showErrorToast } from './toast';

/** Opens the dialler with `phone`, which is in E.164. */
export function callPhone(phone) {
  Linking.openURL(`tel:${phone}`).catch(() =>
    showErrorToast('This device can’t make calls', formatPhone(phone)),
  );
}

/** Opens a new message to `email` in the mail app. */
export function composeEmail(email) {
  // An address can contain `?` and `&`, which would otherwise start the headers of the message.
  const recipient = email.split('@').map(encodeURIComponent).join('@');
  Linking.openURL(`mailto:${recipient}`).catch(() =>
    showErrorToast('This device has no e-mail app', email),
  );
}
