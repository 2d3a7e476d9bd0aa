DROP TABLE reports, guest_budget_days, reward_tokens, reward_grants, allowance_reservations, allowance_ledgers,
    entitlements;
