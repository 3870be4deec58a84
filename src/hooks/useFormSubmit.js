import { useRef } from 'react';
import { getErrorMessage } from '../services/apiError';
import { showErrorToast } from '../utils/toast';
import { isFieldMounted } from './useFormField';

/**
 * Validates `form` and sends its values through `mutation`. The server's field messages appear
 * beside their fields and any other failure in a toast; the typed values stay.
 * @param {import('react-hook-form').UseFormReturn} form List `defaultValues` in screen order.
 * @param {import('@tanstack/react-query').UseMutationResult} mutation
 * @param {object} [options]
 * @param {(values: object) => unknown} [options.toVariables] Builds the mutation's argument.
 * @param {(data: any, values: object) => void} [options.onSuccess]
 * @param {Record<string, (error: import('../services/apiError').ApiError, values: object) => void>} [options.errorHandlers]
 *   Handlers by error code, which replace the field messages and the toast.
 * @returns {() => Promise<void>} Submits the form, unless a submission is in progress.
 */
export function useFormSubmit(form, mutation, { toVariables, onSuccess, errorHandlers } = {}) {
  const isSubmittingRef = useRef(false);

  function handleError(error, values) {
    const errorHandler = errorHandlers?.[error.code];
    if (errorHandler) errorHandler(error, values);
    else if (error.code !== 'cancelled') showError(form, error);
  }

  function sendValues(values) {
    return mutation.mutateAsync(toVariables ? toVariables(values) : values).then(
      (data) => onSuccess?.(data, values),
      (error) => handleError(error, values),
    );
  }

  return async function submitForm() {
    // `mutation.isPending` changes only on the next render, which a second tap can precede.
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    // Validation never clears the error of a value that has no field, which would block the form.
    form.clearErrors();
    try {
      await form.handleSubmit(sendValues)();
    } finally {
      isSubmittingRef.current = false;
    }
  };
}

function showError(form, error) {
  const values = form.getValues();
  const messages = error.fields ?? {};
  const names = [...new Set([...Object.keys(values), ...Object.keys(messages)])].filter(
    (name) => name in messages,
  );
  const isRendered = (name) => isFieldMounted(form.control, name);

  names.filter(isRendered).forEach((name, index) => {
    form.setError(name, { type: 'server', message: messages[name] }, { shouldFocus: index === 0 });
  });

  const otherName = names.find((name) => !isRendered(name));
  if (otherName) showErrorToast(messages[otherName]);
  if (names.length === 0) showErrorToast(getErrorMessage(error));
}

/** Returns the TextInput props that make the return key focus the field `nextName`. */
export function getNextKeyProps(form, nextName) {
  return {
    returnKeyType: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  };
}
