import { randomUUID } from 'expo-crypto';
import { useCallback, useState } from 'react';

interface ClientId {
  clientId: string;
  /** Call after a success if the form stays mounted for another record. */
  renewClientId: () => void;
}

/** The `id` of a create. It is the same on each retry, so a lost response cannot cause a duplicate. */
export function useClientId(): ClientId {
  const [clientId, setClientId] = useState<string>(() => randomUUID());
  const renewClientId = useCallback(() => setClientId(randomUUID()), []);
  return { clientId, renewClientId };
}
