import { and, eq, sql } from 'drizzle-orm';
import type { Context, UserContext } from '../context.ts';
import { matchRecord } from '../db/expressions.ts';
import { definePreparedQuery } from '../db/prepared-query.ts';
import { ApiError } from '../http/api-error.ts';
import { parseInput } from '../http/parse-input.ts';
import { authenticateAccessToken } from '../modules/auth/authenticate-access-token.ts';
import { sessions } from '../modules/auth/tables.ts';
import { newMessageSchema } from '../modules/chat/schemas.ts';
import { sendMessage } from '../modules/chat/send-message.ts';
import { stores } from '../modules/stores/tables.ts';
import { users } from '../modules/users/tables.ts';
import { getTeamRoom, getUserRoom } from './rooms.ts';
import type { NamespaceDefinition } from './socket-types.ts';

const selectSessionHolder = definePreparedQuery('select_session_holder', (database) =>
  database
    .select({ user: users, store: stores, expiresAt: sessions.expiresAt })
    .from(sessions)
    .innerJoin(users, matchRecord(users, sessions.storeId, sessions.userId))
    .innerJoin(stores, eq(stores.id, users.storeId))
    .where(
      and(
        matchRecord(sessions, sql.placeholder('storeId'), sql.placeholder('sessionId')),
        eq(users.active, true),
      ),
    ),
);

/** The app's sockets. One outlives the access token of its handshake, but not the session. */
export const userNamespace: NamespaceDefinition = {
  path: '/',
  authenticate: async (handshakeContext, token) => {
    const { store, user, sessionId } = await authenticateAccessToken(handshakeContext, token);

    async function authorize(context: Context): Promise<UserContext> {
      const [holder] = await selectSessionHolder(context.database, {
        storeId: store.id,
        sessionId,
      });
      if (!holder || holder.expiresAt <= context.now) {
        throw new ApiError('unauthenticated', `Session with id=${sessionId} has ended`);
      }
      return { ...context, store: holder.store, user: holder.user };
    }

    return {
      storeId: store.id,
      ownRoom: getUserRoom(store.id, user.id),
      sharedRooms: [getTeamRoom(store.id)],
      authorize,
      sendMessage: async (context, payload) =>
        sendMessage(await authorize(context), parseInput(newMessageSchema, payload, 'payload')),
    };
  },
};
