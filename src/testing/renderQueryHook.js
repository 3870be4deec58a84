import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook } from '@testing-library/react-native';
import { createQueryClient } from '../services/queryClient';
import './queryEnvironment';

/** `renderHook` with a query client of the test's own. */
export function renderQueryHook(useSubject) {
  const queryClient = createQueryClient();
  return renderHook(useSubject, {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  });
}
