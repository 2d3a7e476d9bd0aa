// Package allowance holds each user's entitlement, usage counters and reward grants, and enforces the limits on AI
// messages, summaries and article imports.
package allowance

// Tier is a subscription level.
type Tier string

// The tiers.
const (
	Standard Tier = "standard"
	Premium  Tier = "premium"
)

// Kind names an allowance or a reward.
type Kind string

// The allowances that the server enforces. Each is also a reward.
const (
	AIMessages     Kind = "aiMessages"
	AISummaries    Kind = "aiSummaries"
	ArticleImports Kind = "articleImports"
)

// The rewards that the device applies.
const (
	AdFree       Kind = "adFree"
	SpeedMinutes Kind = "speedMinutes"
	TTSMinutes   Kind = "ttsMinutes"
	SpeedBooks   Kind = "speedBooks"
)

// MaxDailyRewards is the number of grants that a user can earn in one local day.
const MaxDailyRewards = 20

// maxRewardedStreak is the streak, in days, at which minute rewards stop growing.
const maxRewardedStreak = 10

var baseLimits = map[Tier]map[Kind]int{
	Standard: {AIMessages: 1, AISummaries: 0, ArticleImports: 2},
	Premium:  {AIMessages: 50, AISummaries: 10, ArticleImports: 20},
}

type rewardRule struct {
	baseAmount  int
	isMinutes   bool
	isPermanent bool
}

var rewardRules = map[Kind]rewardRule{
	AdFree:         {baseAmount: 30, isMinutes: true},
	SpeedMinutes:   {baseAmount: 10, isMinutes: true},
	TTSMinutes:     {baseAmount: 15, isMinutes: true},
	AIMessages:     {baseAmount: 3},
	AISummaries:    {baseAmount: 1},
	ArticleImports: {baseAmount: 1, isPermanent: true},
	SpeedBooks:     {baseAmount: 1, isPermanent: true},
}

// isLifetime reports whether usage of kind on tier accumulates instead of resetting at midnight.
func isLifetime(kind Kind, tier Tier) bool {
	return kind == ArticleImports && tier == Standard
}

// computeLimit returns the tier's base limit plus the unexpired grants. A permanent grant raises only a lifetime
// limit: added to a daily limit it would renew every day.
func computeLimit(kind Kind, tier Tier, granted map[Kind]int) int {
	if rewardRules[kind].isPermanent && !isLifetime(kind, tier) {
		return baseLimits[tier][kind]
	}
	return baseLimits[tier][kind] + granted[kind]
}

// computeRewardAmount returns the size of one reward. The device reports streak, so it is clamped.
func computeRewardAmount(kind Kind, streak int) int {
	rule := rewardRules[kind]
	if !rule.isMinutes {
		return rule.baseAmount
	}
	return rule.baseAmount * (10 + min(max(streak, 0), maxRewardedStreak)) / 10
}
