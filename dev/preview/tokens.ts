import type { TokenStore } from '../../src/services/tokens';

export const previewTokenStore: TokenStore = {
  getToken: async (name) => localStorage.getItem(`token.${name}`),
  setToken: async (name, token) => localStorage.setItem(`token.${name}`, token),
  deleteToken: async (name) => localStorage.removeItem(`token.${name}`),
};
