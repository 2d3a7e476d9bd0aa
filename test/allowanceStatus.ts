/** A reply of `GET /allowances` for a Standard user whose day ends at the next UTC midnight. */
export function createAllowanceStatus({ granted = {}, usedToday = {}, ...overrides } = {}) {
  return {
    entitlement: { tier: 'standard', validUntil: null, source: '' },
    serverTime: new Date().toISOString(),
    resetsAt: new Date(new Date().setUTCHours(24, 0, 0, 0)).toISOString(),
    usedToday: { aiMessages: 0, aiSummaries: 0, articleImports: 0, ...usedToday },
    lifetimeImports: 0,
    granted: {
      speedMinutes: 0,
      ttsMinutes: 0,
      aiMessages: 0,
      aiSummaries: 0,
      articleImports: 0,
      speedBooks: 0,
      ...granted,
    },
    adFreeUntil: null,
    rewardsRemaining: 20,
    ...overrides,
  };
}
