import { randomBytes } from 'node:crypto';
import { generateToken, hashToken } from '../auth/tokens.ts';
import type { Integration, IntegrationKind } from './tables.ts';

const KEY_SUFFIX_LENGTH = 4;

export type KeyedIntegrationKind = Exclude<IntegrationKind, 'customer_portal'>;

interface GeneratedKey {
  key: string;
  columns: Pick<Integration, 'keyHash' | 'keySuffix' | 'publicKey' | 'keyCreatedAt'>;
}

export function generateIntegrationKey(kind: KeyedIntegrationKind, now: Date): GeneratedKey {
  const isPublic = kind === 'site_analytics';
  // The prefix lets a person or a secret scanner recognize a leaked key.
  const key = isPublic ? `site_${randomBytes(12).toString('hex')}` : `tsk_${generateToken()}`;
  return {
    key,
    columns: {
      keyHash: hashToken(key),
      keySuffix: key.slice(-KEY_SUFFIX_LENGTH),
      publicKey: isPublic ? key : null,
      keyCreatedAt: now,
    },
  };
}
