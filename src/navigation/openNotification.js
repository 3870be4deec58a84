/**
 * Opens the package or the support thread that a push or a notification is about.
 * @param {object} navigation Of a screen in the customer's stack.
 * @param {Pick<import('../platform/types').Push, 'kind' | 'packageId'>} notification
 */
export function openNotification(navigation, { kind, packageId }) {
  if (kind === 'support') navigation.popTo('Tabs', { screen: 'Support' });
  else if (packageId) navigation.navigate('PackageDetail', { packageId });
  else navigation.popTo('Tabs', { screen: 'Packages' });
}
