import {postRefresh} from '@/shared/api/authApi';
import {isAccountDisabled, isUnauthorized} from '@/shared/api/errors';
import type {ApiRequest, SendRequest} from '@/shared/api/httpClient';
import type {TokenPair} from '@/shared/api/types';

export type SessionEndReason = 'expired' | 'disabled';

interface AuthenticatedClientOptions {
  sendRequest: SendRequest;
  initialTokens: TokenPair;
  storeTokens(tokens: TokenPair): Promise<void>;
  onSessionEnd(reason: SessionEndReason): void;
}

export type AuthenticatedClient = ReturnType<typeof createAuthenticatedClient>;

/** Sends one session's requests, and refreshes its access token on a 401, with one refresh in flight at most. */
export function createAuthenticatedClient({
  sendRequest,
  initialTokens,
  storeTokens,
  onSessionEnd,
}: AuthenticatedClientOptions) {
  let tokens = initialTokens;
  let currentRefresh: Promise<void> | null = null;
  let isClosed = false;

  async function refreshTokens() {
    const newTokens = await postRefresh(
      sendRequest,
      tokens.refresh_token,
    ).catch((error: unknown) => {
      if (isUnauthorized(error)) {
        onSessionEnd('expired');
      }
      throw error;
    });
    try {
      await storeTokens(newTokens);
      tokens = newTokens;
    } catch {
      // Presenting a refresh token invalidates the older ones. The stored one must stay valid for the next start.
      tokens = {...tokens, access_token: newTokens.access_token};
    }
  }

  function sendWithToken<Body>(request: ApiRequest<Body>) {
    if (isClosed) {
      throw new Error(
        `Request to ${request.url} belongs to a session that has ended`,
      );
    }
    return sendRequest({
      ...request,
      headers: {
        ...request.headers,
        Authorization: `Bearer ${tokens.access_token}`,
      },
    });
  }

  async function sendWithRefresh<Body>(request: ApiRequest<Body>) {
    const sentAccessToken = tokens.access_token;
    try {
      return await sendWithToken(request);
    } catch (error) {
      if (!isUnauthorized(error) || isClosed) {
        throw error;
      }
    }
    if (tokens.access_token === sentAccessToken) {
      currentRefresh ??= refreshTokens().finally(() => {
        currentRefresh = null;
      });
      await currentRefresh;
    }
    return sendWithToken(request);
  }

  const sendAuthenticatedRequest: SendRequest = request =>
    sendWithRefresh(request).catch((error: unknown) => {
      if (isAccountDisabled(error)) {
        onSessionEnd('disabled');
      }
      throw error;
    });

  return {
    sendRequest: sendAuthenticatedRequest,
    getTokens: () => tokens,
    close() {
      isClosed = true;
    },
  };
}
