import { useEffect } from 'react';
import { useController } from 'react-hook-form';

// A form also holds the values of unmounted fields, and has no public way to tell them apart.
const mountedNamesByControl = new WeakMap();

/**
 * `useController` for a field that displays its error. `useFormSubmit` gives the server's message
 * to such a field while it is mounted.
 * @param {Pick<import('react-hook-form').UseControllerProps, 'control' | 'name' | 'rules'>} options
 */
export function useFormField({ control, name, rules }) {
  useEffect(() => {
    const mountedNames = mountedNamesByControl.get(control) ?? new Set();
    mountedNamesByControl.set(control, mountedNames.add(name));
    return () => mountedNames.delete(name);
  }, [control, name]);

  return useController({ control, name, rules });
}

/** @type {(control: import('react-hook-form').Control, name: string) => boolean} */
export function isFieldMounted(control, name) {
  return mountedNamesByControl.get(control)?.has(name) ?? false;
}
