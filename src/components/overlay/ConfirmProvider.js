import { createContext, useCallback, useContext, useState } from 'react';
import { Keyboard } from 'react-native';
import { ConfirmDialog } from './ConfirmDialog';

const ConfirmContext = createContext(null);

/** Hosts the dialog that `useConfirm` opens. */
export function ConfirmProvider({ children }) {
  const [request, setRequest] = useState(null);

  const confirm = useCallback((options) => {
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ options, resolve }));
  }, []);

  function handleAnswer(isConfirmed) {
    setRequest(null);
    request.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && <ConfirmDialog {...request.options} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}

/** @returns {(options: import('./ConfirmDialog').ConfirmOptions) => Promise<boolean>} */
export function useConfirm() {
  return useContext(ConfirmContext);
}
