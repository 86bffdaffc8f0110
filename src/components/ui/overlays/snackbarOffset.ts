import { useIsFocused } from 'expo-router';
import { createContext, useContext, useEffect, type Dispatch, type SetStateAction } from 'react';

export const SetSnackbarOffsetContext = createContext<Dispatch<SetStateAction<number>> | null>(
  null,
);

/** Raises the snackbar by `height` while the calling component's screen is focused. */
export function useSnackbarOffset(height: number): void {
  const setOffset = useContext(SetSnackbarOffsetContext);
  const addedHeight = useIsFocused() ? height : 0;

  useEffect(() => {
    setOffset?.((offset) => offset + addedHeight);
    return () => setOffset?.((offset) => offset - addedHeight);
  }, [addedHeight, setOffset]);
}
