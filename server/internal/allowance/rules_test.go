package allowance

import (
	"encoding/json"
	"fmt"
	"os"
	"testing"
	"time"
	_ "time/tzdata"

	"github.com/stretchr/testify/require"
)

// sharedCases is the table that the app's rules are also tested against.
type sharedCases struct {
	Limits []struct {
		Name                             string
		Kind                             Kind
		Tier                             Tier
		Used                             int
		Granted                          map[Kind]int
		ExpectedLimit, ExpectedRemaining int
	}
	Rewards []struct {
		Kind                   Kind
		Streak, ExpectedAmount int
	}
}

func loadCases(t *testing.T) sharedCases {
	content, err := os.ReadFile("testdata/cases.json")
	require.NoError(t, err)
	var cases sharedCases
	require.NoError(t, json.Unmarshal(content, &cases))
	return cases
}

func TestLimits(t *testing.T) {
	for _, testCase := range loadCases(t).Limits {
		if _, isEnforcedByServer := baseLimits[Standard][testCase.Kind]; !isEnforcedByServer {
			continue
		}
		t.Run(testCase.Name, func(t *testing.T) {
			status := Status{
				Entitlement:     Entitlement{Tier: testCase.Tier},
				UsedToday:       map[Kind]int{testCase.Kind: testCase.Used},
				LifetimeImports: testCase.Used,
				Granted:         testCase.Granted,
			}
			require.Equal(t, testCase.ExpectedLimit, computeLimit(testCase.Kind, testCase.Tier, testCase.Granted))
			require.Equal(t, testCase.ExpectedRemaining, status.CountRemaining(testCase.Kind))
		})
	}
}

func TestRewardAmounts(t *testing.T) {
	for _, testCase := range loadCases(t).Rewards {
		t.Run(fmt.Sprintf("%s at streak %d", testCase.Kind, testCase.Streak), func(t *testing.T) {
			require.Equal(t, testCase.ExpectedAmount, computeRewardAmount(testCase.Kind, testCase.Streak))
		})
	}
}

func TestEndOfDay(t *testing.T) {
	for _, testCase := range []struct{ name, timeZone, date, expected string }{
		{"a 23-hour day", "Europe/Berlin", "2026-03-29", "2026-03-29T22:00:00Z"},
		{"a skipped midnight west of UTC", "America/Santiago", "2026-09-05", "2026-09-06T04:00:00Z"},
		{"a skipped midnight east of UTC", "Asia/Beirut", "2026-03-28", "2026-03-28T22:00:00Z"},
	} {
		t.Run(testCase.name, func(t *testing.T) {
			timeZone, err := time.LoadLocation(testCase.timeZone)
			require.NoError(t, err)
			date, err := time.Parse(time.DateOnly, testCase.date)
			require.NoError(t, err)
			require.Equal(t, testCase.expected, computeEndOfDay(date, timeZone).UTC().Format(time.RFC3339))
		})
	}
}
