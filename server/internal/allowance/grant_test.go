package allowance

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func TestOnlyPermanentGrantsOutliveTheDay(t *testing.T) {
	f := newFixture(t)
	f.addGrant(f.guest, AIMessages)
	f.addGrant(f.guest, SpeedBooks)
	require.Equal(t, map[Kind]int{AIMessages: 3, SpeedBooks: 1}, f.readStatus(f.guest).Granted)
	f.clock.Advance(12 * time.Hour)
	require.Equal(t, map[Kind]int{AIMessages: 0, SpeedBooks: 1}, f.readStatus(f.guest).Granted)
}

func TestDailyGrantEndsWhenTravelStartsTheNextDay(t *testing.T) {
	f := newFixture(t)
	f.addGrant(f.guest, AIMessages)
	require.Equal(t, 1, f.countRemaining(moveToOffset(f.guest, 14), AIMessages))
}

func TestAdFreeTimeStacksAcrossMidnight(t *testing.T) {
	f := newFixture(t)
	f.clock.Advance(11*time.Hour + 40*time.Minute)
	f.addGrant(f.guest, AdFree)
	f.clock.Advance(10 * time.Minute)
	f.addGrant(f.guest, AdFree)
	f.clock.Advance(49 * time.Minute)
	require.WithinDuration(t, noon.Add(12*time.Hour+40*time.Minute), *f.readStatus(f.guest).AdFreeUntil, 0)
	f.clock.Advance(time.Minute)
	require.Nil(t, f.readStatus(f.guest).AdFreeUntil)
}

func TestRewardCapCoversEveryKindForOneDay(t *testing.T) {
	f := newFixture(t)
	for range 10 {
		f.addGrant(f.guest, SpeedBooks)
		f.addGrant(f.guest, AdFree)
	}
	_, err := f.service.AddGrant(t.Context(), f.pool, f.guest, AIMessages, 0)
	require.ErrorIs(t, err, ErrRewardCapReached)
	f.clock.Advance(12 * time.Hour)
	require.Equal(t, 20, f.readStatus(f.guest).RewardsRemaining)
}

func TestDeletePastDaysKeepsOnlyRowsThatAffectALimit(t *testing.T) {
	f := newFixture(t)
	f.reserve(f.guest, AIMessages)
	f.addGrant(f.guest, AIMessages)
	f.addGrant(f.guest, SpeedBooks)
	f.clock.Advance(4 * 24 * time.Hour)
	f.reserve(f.guest, AIMessages)

	require.NoError(t, DeletePastDays(t.Context(), f.pool, f.clock.Now()))

	var reservationCount int
	var grantKinds []string
	require.NoError(t, f.pool.QueryRow(t.Context(),
		`SELECT (SELECT count(*) FROM allowance_reservations), array(SELECT kind FROM reward_grants)`,
	).Scan(&reservationCount, &grantKinds))
	require.Equal(t, 1, reservationCount)
	require.Equal(t, []string{"speedBooks"}, grantKinds)
}
