import { createEmptyCustomer, createLongTextCustomer, getDemoCustomer } from './customerData';
import { createSceneDefiner } from './harness/defineScene';
import { pressButton, pressTab } from './harness/steps';

const defineScene = createSceneDefiner({ getAccount: getDemoCustomer });

const openHome = ({ page }) => pressTab(page, 'Home');

defineScene('home', openHome);
defineScene('home-loading', openHome, { hold: '/home' });
defineScene('home-error', openHome, { fail: '/home' });
defineScene('home-empty', openHome, { getAccount: createEmptyCustomer });
defineScene('home-offline', openHome, { offline: true });
defineScene('home-push-undetermined', openHome, { pushPermission: 'undetermined' });
defineScene('home-push-denied', openHome, { pushPermission: 'blocked' });
defineScene('home-long-text', openHome, { getAccount: createLongTextCustomer });

const openNotifications = ({ page }) => pressButton(page, /^Notifications/);

defineScene('notifications', openNotifications);
defineScene('notifications-loading', openNotifications, { hold: '/notifications' });
defineScene('notifications-error', openNotifications, { fail: '/notifications' });
defineScene('notifications-empty', openNotifications, { getAccount: createEmptyCustomer });
defineScene('notifications-offline', openNotifications, { offline: true });

const openPickupPass = ({ page }) => pressButton(page, 'Pickup pass');

defineScene('pickup-pass', openPickupPass);
defineScene('pickup-pass-loading', openPickupPass, { hold: '/packages' });
defineScene('pickup-pass-error', openPickupPass, { fail: '/packages' });
defineScene('pickup-pass-empty', openPickupPass, { empty: '/packages' });
defineScene('pickup-pass-offline', openPickupPass, { offline: true });
defineScene('pickup-pass-long-text', openPickupPass, { getAccount: createLongTextCustomer });
