/** Tokens are kept by user, so one user's records can never be sent with another's token. */
export interface TokenStore {
  get(userId: string): Promise<string | null>;
  set(userId: string, token: string): Promise<void>;
  remove(userId: string): Promise<void>;
}

export const tokenKey = (userId: string): string => `token.${userId}`;
