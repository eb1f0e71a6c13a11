import type {SendRequest} from './httpClient';
import type {LoginRequest, LoginResponse, TokenPair} from './types';

function hasTokens({data}: {data?: Partial<TokenPair>}): boolean {
  return (
    typeof data?.access_token === 'string' &&
    typeof data.refresh_token === 'string'
  );
}

export async function postLogin(
  sendRequest: SendRequest,
  credentials: LoginRequest,
): Promise<LoginResponse> {
  const response = await sendRequest<LoginResponse>({
    method: 'POST',
    url: '/auth/login',
    data: credentials,
    isRecognized: hasTokens,
  });
  return response.data;
}

export async function postRefresh(
  sendRequest: SendRequest,
  refreshToken: string,
): Promise<TokenPair> {
  const response = await sendRequest<TokenPair>({
    method: 'POST',
    url: '/auth/refresh',
    data: {refresh_token: refreshToken},
    isRecognized: hasTokens,
  });
  return response.data;
}

export async function postLogout(
  sendRequest: SendRequest,
  refreshToken: string,
): Promise<void> {
  await sendRequest({
    method: 'POST',
    url: '/auth/logout',
    data: {refresh_token: refreshToken},
    isRecognized: () => true,
  });
}
