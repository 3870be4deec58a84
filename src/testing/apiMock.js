import MockAdapter from 'axios-mock-adapter';
import { apiClient, setCredentials } from '../services/apiClient';

/** Answers the app's requests; one with no handler gets a 404. It resets after each test. */
export const apiMock = new MockAdapter(apiClient);

/** Returns the JSON bodies that were sent to `path`, oldest first. */
export function getRequestBodies(method, path) {
  return apiMock.history[method]
    .filter((request) => request.url === path)
    .map((request) => request.data && JSON.parse(request.data));
}

afterEach(() => {
  apiMock.reset();
  setCredentials(null);
});
