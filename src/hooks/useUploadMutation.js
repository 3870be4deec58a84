import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

/**
 * `useMutation` for an upload. `mutationFn(variables, uploadOptions)` passes `uploadOptions` on to
 * `uploadFile`. The result also has `progress`, from 0 to 1, and `cancel`, which makes the mutation
 * fail with the code `cancelled`.
 * @param {import('@tanstack/react-query').UseMutationOptions} options
 */
export function useUploadMutation({ mutationFn, ...options }) {
  const [progress, setProgress] = useState(0);
  const abortControllerRef = useRef(null);

  const mutation = useMutation({
    ...options,
    mutationFn: (variables) => {
      const abortController = new AbortController();
      abortControllerRef.current = abortController;
      setProgress(0);
      return mutationFn(variables, { onProgress: setProgress, signal: abortController.signal });
    },
  });

  return { ...mutation, progress, cancel: () => abortControllerRef.current?.abort() };
}
