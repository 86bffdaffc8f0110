import path from 'node:path';
import { z } from 'zod';
import { OperatorError } from './operator-error.ts';

export interface Configuration {
  databaseUrl: string;
  port: number;
  host: string;
  /** The origin in links that leave the server, without a trailing slash. */
  publicUrl: string;
  mediaDirectory: string;
  /** How many reverse proxies stand in front of the server. */
  trustedProxyCount: number;
}

const environmentSchema = z.object({
  DATABASE_URL: z
    .string('is required')
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres:// or postgresql://'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  HOST: z.string().min(1).default('0.0.0.0'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  MEDIA_DIRECTORY: z.string().min(1).default('media'),
  TRUST_PROXY: z.coerce.number('must be the number of reverse proxies').int().min(0).default(0),
});

export function readConfiguration(environment: NodeJS.ProcessEnv): Configuration {
  const { data: variables, error } = environmentSchema.safeParse(environment);
  if (error) {
    const problems = error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
    throw new OperatorError(`Invalid configuration. ${problems.join('; ')}`);
  }
  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    host: variables.HOST,
    publicUrl: new URL(variables.PUBLIC_URL ?? `http://localhost:${variables.PORT}`).origin,
    mediaDirectory: path.resolve(variables.MEDIA_DIRECTORY),
    trustedProxyCount: variables.TRUST_PROXY,
  };
}
