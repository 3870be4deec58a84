import { MutationObserver, onlineManager, QueryObserver } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { createDeferred } from '../testing/createDeferred';
import { createQueryClient, invalidateResources, subscribeToDeviceState } from './queryClient';

let queryClient;

async function observeQuery(queryFn, resource = 'package') {
  const options = { queryKey: [resource], queryFn, meta: { resources: [resource] } };
  const observer = new QueryObserver(queryClient, options);
  observer.subscribe(() => {});
  await finishRetries();
  return observer;
}

async function runMutation(options) {
  const result = Promise.allSettled([new MutationObserver(queryClient, options).mutate()]);
  await finishRetries();
  return result;
}

const finishRetries = () => jest.advanceTimersByTimeAsync(5000);

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  queryClient = createQueryClient();
  queryClient.mount();
});

afterEach(() => queryClient.unmount());

test.each([
  [{ code: 'unreachable' }, 3],
  [{ status: 500 }, 3],
  [{ status: 404 }, 1],
])('attempts a read that fails with %j %d times', async (error, expectedAttemptCount) => {
  const queryFn = jest.fn().mockRejectedValue(error);

  await observeQuery(queryFn);

  expect(queryFn).toHaveBeenCalledTimes(expectedAttemptCount);
});

test('fails an uncached read offline instead of pausing it', async () => {
  onlineManager.setOnline(false);

  const observer = await observeQuery(jest.fn().mockRejectedValue({ code: 'unreachable' }));

  expect(observer.getCurrentResult().status).toBe('error');
});

test('neither retries nor queues an offline write', async () => {
  const mutationFn = jest.fn().mockRejectedValue({ code: 'unreachable' });
  onlineManager.setOnline(false);

  await runMutation({ mutationFn });
  onlineManager.setOnline(true);
  await finishRetries();

  expect(mutationFn).toHaveBeenCalledTimes(1);
});

test('refetches on reconnect', async () => {
  const queryFn = jest.fn().mockResolvedValue('data');
  await observeQuery(queryFn);

  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  await finishRetries();

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('refetches on returning to the foreground', async () => {
  const queryFn = jest.fn().mockResolvedValue('data');
  await observeQuery(queryFn);
  subscribeToDeviceState();
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('background');
  emitAppState('active');
  await finishRetries();

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('refetches only the resources that a mutation changes', async () => {
  const fetchPackages = jest.fn().mockResolvedValue([]);
  const fetchBranches = jest.fn().mockResolvedValue([]);
  await observeQuery(fetchPackages, 'package');
  await observeQuery(fetchBranches, 'branch');

  await runMutation({ mutationFn: jest.fn(), meta: { changedResources: ['package'] } });

  expect(fetchPackages).toHaveBeenCalledTimes(2);
  expect(fetchBranches).toHaveBeenCalledTimes(1);
});

test('follows a request in flight with one more, however many changes arrive', async () => {
  const response = createDeferred();
  const queryFn = jest.fn().mockReturnValueOnce(response.promise).mockResolvedValue('current');
  const observer = await observeQuery(queryFn);

  const invalidations = [1, 2, 3].map(() => invalidateResources(queryClient, ['package']));
  response.resolve('outdated');
  await Promise.all(invalidations);

  expect(observer.getCurrentResult().data).toBe('current');
  expect(queryFn).toHaveBeenCalledTimes(2);
});

test.each(['user', 'package', 'deliveryRequest', 'supportThread'])(
  'refetches a %s query when a deletion request changes',
  async (resource) => {
    const queryFn = jest.fn().mockResolvedValue([]);
    await observeQuery(queryFn, resource);

    await invalidateResources(queryClient, ['deletionRequest']);

    expect(queryFn).toHaveBeenCalledTimes(2);
  },
);
