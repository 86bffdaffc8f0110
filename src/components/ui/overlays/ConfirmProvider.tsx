import { createContext, useContext, useEffect, useId, useMemo, useRef, useState } from 'react';
import type { PropsWithChildren, ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { ConfirmDialog, type ConfirmOptions } from './ConfirmDialog';

interface DialogControls {
  openDialog: (callerId: string, options: ConfirmOptions) => Promise<boolean>;
  closeDialog: (isConfirmed: boolean) => void;
  /** Has no effect on another caller's dialog. */
  cancelDialog: (callerId: string) => void;
}

const ConfirmContext = createContext<DialogControls | null>(null);

export function ConfirmProvider({ children }: PropsWithChildren): ReactElement {
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const requestRef = useRef<{ callerId: string; resolve: (isConfirmed: boolean) => void }>(null);

  const controls = useMemo<DialogControls>(() => {
    function closeDialog(isConfirmed: boolean): void {
      requestRef.current?.resolve(isConfirmed);
      requestRef.current = null;
      setOptions(null);
    }

    return {
      openDialog: (callerId, nextOptions) => {
        Keyboard.dismiss();
        closeDialog(false);
        setOptions(nextOptions);
        return new Promise((resolve) => {
          requestRef.current = { callerId, resolve };
        });
      },
      closeDialog,
      cancelDialog: (callerId) => {
        if (requestRef.current?.callerId === callerId) closeDialog(false);
      },
    };
  }, []);

  return (
    <ConfirmContext value={controls}>
      {children}
      {options && <ConfirmDialog {...options} onResult={controls.closeDialog} />}
    </ConfirmContext>
  );
}

/**
 * The returned function resolves to false when its dialog is cancelled, dismissed or replaced, and
 * when the calling component unmounts.
 */
export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const controls = useContext(ConfirmContext);
  if (!controls) throw new Error('useConfirm requires a UiProvider ancestor');
  const callerId = useId();

  useEffect(() => () => controls.cancelDialog(callerId), [controls, callerId]);

  return (options) => controls.openDialog(callerId, options);
}
