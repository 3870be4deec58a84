import { useMutation } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { ApiError } from '../services/apiError';
import { renderQueryHook } from '../testing/renderQueryHook';
import { showErrorToast } from '../utils/toast';
import { useFormField } from './useFormField';
import { useFormSubmit } from './useFormSubmit';

jest.mock('../utils/toast');

const values = { email: 'keisha@example.com', phone: '555', companyName: '' };

function renderForm(mutationFn, options) {
  return renderQueryHook(() => {
    const form = useForm({ defaultValues: values });
    return {
      email: useFormField({ control: form.control, name: 'email' }),
      phone: useFormField({ control: form.control, name: 'phone' }),
      control: form.control,
      errors: form.formState.errors,
      submit: useFormSubmit(form, useMutation({ mutationFn }), options),
    };
  }).result;
}

function rejectWith(error) {
  return jest.fn().mockRejectedValue(new ApiError({ message: 'Refused.', ...error }));
}

test('passes the result and the values to onSuccess', async () => {
  const onSuccess = jest.fn();
  const toVariables = ({ phone }) => phone;
  const form = renderForm(async (phone) => `saved ${phone}`, { toVariables, onSuccess });

  await act(form.current.submit);

  expect(onSuccess).toHaveBeenCalledWith('saved 555', values);
});

test('ignores a second tap', async () => {
  const mutationFn = jest.fn();
  const form = renderForm(mutationFn);

  await act(() => Promise.all([form.current.submit(), form.current.submit()]));

  expect(mutationFn).toHaveBeenCalledTimes(1);
});

test('submits the same values again after a failure', async () => {
  const mutationFn = rejectWith({ fields: { phone: 'Add the area code.' } });
  const form = renderForm(mutationFn);

  await act(form.current.submit);
  await act(form.current.submit);

  expect(mutationFn.mock.calls.map(([variables]) => variables)).toEqual([values, values]);
});

test('puts a field message beside its field and not in a toast', async () => {
  const form = renderForm(rejectWith({ fields: { phone: 'Add the area code.' } }));

  await act(form.current.submit);

  expect(form.current.errors.phone.message).toBe('Add the area code.');
  expect(showErrorToast).not.toHaveBeenCalled();
});

test('focuses the first refused field in form order', async () => {
  const form = renderForm(rejectWith({ fields: { phone: 'Invalid.', email: 'Invalid.' } }));
  const focusedNames = [];
  for (const name of ['email', 'phone']) {
    form.current[name].field.ref({ focus: () => focusedNames.push(name) });
  }

  await act(form.current.submit);

  expect(focusedNames).toEqual(['email']);
});

test.each([
  ['a general refusal', rejectWith(), 'Refused.'],
  ['a field that the form lacks', rejectWith({ fields: { file: 'Not a PDF.' } }), 'Not a PDF.'],
  ['a value without a field', rejectWith({ fields: { companyName: 'Too long.' } }), 'Too long.'],
  ['a technical error', () => JSON.parse('{'), 'Something went wrong. Please try again.'],
])('shows a toast for %s', async (_name, mutationFn, expectedMessage) => {
  const form = renderForm(mutationFn);

  await act(form.current.submit);

  expect(showErrorToast.mock.calls).toEqual([[expectedMessage]]);
});

test("calls the handler of an error's code instead of showing a toast", async () => {
  const errorHandlers = { duplicate: jest.fn() };
  const form = renderForm(rejectWith({ code: 'duplicate' }), { errorHandlers });

  await act(form.current.submit);

  expect(errorHandlers.duplicate).toHaveBeenCalledTimes(1);
  expect(showErrorToast).not.toHaveBeenCalled();
});

test('shows a toast for a field that is no longer rendered', async () => {
  const form = renderForm(rejectWith({ fields: { companyName: 'Too long.' } }));
  renderHook(() => useFormField({ control: form.current.control, name: 'companyName' })).unmount();

  await act(form.current.submit);

  expect(showErrorToast.mock.calls).toEqual([['Too long.']]);
});
