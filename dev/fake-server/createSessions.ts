import {randomUUID} from 'node:crypto';
import type {TokenPair} from '@/shared/api/types';
import type {FakeAccount} from './createFakeAccounts';

export interface Session {
  id: string;
  account: FakeAccount;
  presentedGeneration: number;
}

export type Sessions = ReturnType<typeof createSessions>;

/** A token is `<kind>.<session id>.<generation>`, and never expires. */
export function createSessions() {
  const sessions = new Map<string, Session>();

  const buildTokens = (id: string, generation: number): TokenPair => ({
    access_token: `access.${id}.${generation}`,
    refresh_token: `refresh.${id}.${generation}`,
  });

  function findSession(kind: 'access' | 'refresh', token = '') {
    const [tokenKind, id = ''] = token.split('.');
    return tokenKind === kind ? sessions.get(id) : undefined;
  }

  return {
    findSession,
    startSession(account: FakeAccount) {
      const id = randomUUID();
      sessions.set(id, {id, account, presentedGeneration: 0});
      return buildTokens(id, 0);
    },
    /** Refuses only generations below the highest presented, so a lost response is harmless. */
    refreshSession(token: string) {
      const session = findSession('refresh', token);
      const generation = Number(token.split('.')[2]);
      if (!session || generation < session.presentedGeneration) {
        return undefined;
      }
      session.presentedGeneration = generation;
      return buildTokens(session.id, generation + 1);
    },
    endSession: (session: Session) => sessions.delete(session.id),
  };
}
