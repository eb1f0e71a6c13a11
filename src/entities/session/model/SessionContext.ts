import {useStore} from 'zustand';
import {createRequiredContext} from '@/shared/lib/createRequiredContext';
import type {SessionManager, SessionState} from './sessionManager';

export const [SessionProvider, useSessionManager] =
  createRequiredContext<SessionManager>('SessionProvider');

export function useSession<Value>(
  selector: (state: SessionState) => Value,
): Value {
  return useStore(useSessionManager().store, selector);
}
