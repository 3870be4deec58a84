import { apiMock } from '../../../testing/apiMock';
import { buildPage } from '../../../testing/builders/page';
import { buildMessage, buildThread } from '../../../testing/builders/support';
import { buildStaffUser } from '../../../testing/builders/user';
import { fillFields, pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { SupportThreadScreen } from './SupportThreadScreen';

function renderThread(message = buildMessage()) {
  apiMock.onGet('/support-threads/user-1').reply(200, buildThread());
  apiMock.onGet('/support-threads/user-1/messages').reply(200, buildPage([message]));
  return renderScreen(SupportThreadScreen, {
    user: buildStaffUser(),
    params: { customerId: 'user-1' },
  });
}

test('opens the customer’s packages in one tap', async () => {
  const { onNavigate } = await renderThread();

  await pressButton('Customer’s packages');

  expect(onNavigate).toHaveBeenCalledWith('CustomerDetail', { customerId: 'user-1' });
});

test('opens the package that a message is about', async () => {
  const message = buildMessage({ packageId: 'package-1', packageLabel: 'Air fryer' });
  const { onNavigate } = await renderThread(message);

  await pressButton(/Air fryer/);

  expect(onNavigate).toHaveBeenCalledWith('StaffPackageDetail', { packageId: 'package-1' });
});

test('asks before discarding an unsent reply', async () => {
  const { isScreenOpen } = await renderThread();
  fillFields({ Message: 'It arrives on' });

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(isScreenOpen()).toBe(true);
});
