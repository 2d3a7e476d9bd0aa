/** A signed-in user keeps the guest token too, so that signing out resets no usage. */
export type TokenName = 'guest' | 'account';

export interface TokenStore {
  getToken(name: TokenName): Promise<string | null>;
  setToken(name: TokenName, token: string): Promise<void>;
  deleteToken(name: TokenName): Promise<void>;
}
