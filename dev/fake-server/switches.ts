/** `GET` returns the switches, and `PATCH` changes some of them. */
export const SWITCHES_PATH = '/dev/switches';

export interface FakeServerSwitches {
  latencyMs: number;
  /** Every access and refresh token gets 401. Login still works. */
  isUnauthorized: boolean;
  /** Connections are cut without a response. */
  isOffline: boolean;
}
