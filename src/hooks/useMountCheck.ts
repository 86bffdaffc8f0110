import { useEffect, useRef } from 'react';

/** Returns a function with which asynchronous work checks that its component is still mounted. */
export function useMountCheck(): () => boolean {
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return () => isMountedRef.current;
}
