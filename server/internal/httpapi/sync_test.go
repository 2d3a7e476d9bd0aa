package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"pagelark/server/internal/apitest"
	"pagelark/server/internal/app"
	"pagelark/server/internal/apperr"
	"pagelark/server/internal/cloudsync"
	"pagelark/server/internal/httpapi"
)

// newVersion returns a version of one highlight, written offset after the server's start time.
func newVersion(text string, offset time.Duration, deleted bool) cloudsync.Record {
	record := apitest.NewRecord("highlight", "h1", text)
	record.UpdatedAt += offset.Milliseconds()
	if deleted {
		record.Deleted, record.Data = true, ""
	}
	return record
}

func newHighlights(count int, text string) []cloudsync.Record {
	records := make([]cloudsync.Record, count)
	for index := range records {
		records[index] = apitest.NewRecord("highlight", fmt.Sprint(index), text)
	}
	return records
}

func TestLastWriteWinsInEitherOrder(t *testing.T) {
	server := apitest.StartServer(t)
	cases := []struct {
		name          string
		winner, loser cloudsync.Record
		winnerDevice  string
	}{
		{"the later edit", newVersion("later", 0, false), newVersion("earlier", -time.Second, false), "a"},
		{"a delete over an older copy", newVersion("", 0, true), newVersion("old", -time.Second, false), "a"},
		{"an edit over an older delete", newVersion("new", 0, false), newVersion("", -time.Second, true), "a"},
		{"the delete in a tie", newVersion("", 0, true), newVersion("edit", 0, false), "a"},
		{"the higher device id in a tie", newVersion("z", 0, false), newVersion("m", 0, false), "z"},
	}
	for _, c := range cases {
		t.Run(c.name, func(t *testing.T) {
			expected := []cloudsync.Record{c.winner}
			winnerFirst, loserFirst := server.NewAccount(), server.NewAccount()

			winnerFirst.Push(c.winnerDevice, c.winner)
			require.Equal(t, expected, winnerFirst.Push("m", c.loser).Corrections)
			loserFirst.Push("m", c.loser)
			require.Empty(t, loserFirst.Push(c.winnerDevice, c.winner).Corrections)

			require.Equal(t, expected, winnerFirst.Pull("").Records)
			require.Equal(t, expected, loserFirst.Pull("").Records)
		})
	}
}

func TestPush(t *testing.T) {
	server := apitest.StartServer(t)

	t.Run("clamps a future time to the server's", func(t *testing.T) {
		actual := server.NewAccount().Push("a", newVersion("fast", time.Hour, false)).Corrections
		require.Equal(t, []cloudsync.Record{newVersion("fast", 0, false)}, actual)
	})
	t.Run("orders a clamped write after the stored one", func(t *testing.T) {
		client := server.NewAccount()
		client.Push("b", newVersion("stored", time.Second, false))
		actual := client.Push("a", newVersion("fast", time.Hour, false)).Corrections
		require.Equal(t, []cloudsync.Record{newVersion("fast", 1001*time.Millisecond, false)}, actual)
	})
	for _, offset := range []time.Duration{0, time.Hour} {
		t.Run(fmt.Sprintf("changes nothing when a write %s ahead is repeated", offset), func(t *testing.T) {
			client := server.NewAccount()
			cursor := client.Push("a", newVersion("once", offset, false)).Cursor
			client.Push("a", newVersion("once", offset, false))
			require.Empty(t, client.Pull(cursor).Records)
		})
	}
	t.Run("returns the cursors before and after the batch", func(t *testing.T) {
		client := server.NewAccount()
		before := client.Pull("").Cursor
		actual := client.Push("a", newHighlights(3, "")...)
		require.Equal(t, []string{before, client.Pull("").Cursor}, []string{actual.PreviousCursor, actual.Cursor})
	})
	t.Run("stores no field of a deleted record", func(t *testing.T) {
		client, deletion := server.NewAccount(), newVersion("private note", time.Second, false)
		client.Push("a", newVersion("private note", 0, false))
		deletion.Deleted = true
		client.Push("a", deletion)
		require.Equal(t, []cloudsync.Record{newVersion("", time.Second, true)}, client.Pull("").Records)
	})
	t.Run("keeps a NUL and an unpaired surrogate", func(t *testing.T) {
		client, record := server.NewAccount(), newVersion("", 0, false)
		record.Data = `{"text":"a\u0000b\ud83d'; --"}`
		client.Push("a", record)
		require.Equal(t, []cloudsync.Record{record}, client.Pull("").Records)
	})
}

func TestPushRefusesAnInvalidBatchWhole(t *testing.T) {
	client := apitest.StartServer(t).NewAccount()
	cases := []struct {
		name     string
		records  []cloudsync.Record
		expected apperr.Code
	}{
		{"501 records", newHighlights(501, ""), apperr.InvalidRequest},
		{"a repeated id", append(newHighlights(2, ""), newHighlights(1, "")...), apperr.InvalidRequest},
		{"a file record", []cloudsync.Record{apitest.NewRecord("file", "d:pdf", "")}, apperr.InvalidRequest},
		{"a NUL in an id", []cloudsync.Record{apitest.NewRecord("goal", "a\x00", "")}, apperr.InvalidRequest},
		{"a record over 256 KB", newHighlights(1, strings.Repeat("x", 256<<10)), apperr.TooLarge},
	}
	for _, c := range cases {
		t.Run(c.name, func(t *testing.T) {
			response := client.Send(http.MethodPost, "/sync/push", httpapi.PushRequest{DeviceID: "a", Records: c.records})
			require.Equal(t, c.expected, response.GetErrorCode())
			require.Empty(t, client.Pull("").Records)
		})
	}
}

func TestRecordQuota(t *testing.T) {
	server := apitest.StartServer(t, func(config *app.Config, _ *app.Dependencies) { config.Sync.MaxAccountRecordBytes = 1000 })
	sendPush := func(client *apitest.Client, records ...cloudsync.Record) apperr.Code {
		return client.Send(http.MethodPost, "/sync/push", httpapi.PushRequest{DeviceID: "a", Records: records}).GetErrorCode()
	}
	longText := strings.Repeat("x", 700)

	t.Run("limits the number of records", func(t *testing.T) {
		client := server.NewAccount()
		client.Push("a", newHighlights(3, "")...)
		require.Equal(t, apperr.QuotaExceeded, sendPush(client, newHighlights(4, "")...))
		require.Len(t, client.Pull("").Records, 3)
	})
	t.Run("limits the growth of a record", func(t *testing.T) {
		client := server.NewAccount()
		client.Push("a", newVersion(longText, 0, false))
		require.Equal(t, apperr.QuotaExceeded, sendPush(client, newVersion(longText+longText, time.Second, false)))
	})
	t.Run("counts a rewritten record once", func(t *testing.T) {
		client := server.NewAccount()
		client.Push("a", newVersion(longText, 0, false))
		require.Empty(t, sendPush(client, newVersion(longText, time.Second, false)))
	})
	t.Run("is freed by a delete", func(t *testing.T) {
		client := server.NewAccount()
		client.Push("a", newVersion(longText, 0, false))
		client.Push("a", newVersion("", time.Second, true))
		require.Empty(t, sendPush(client, newHighlights(2, "")...))
	})
}

func TestPull(t *testing.T) {
	server := apitest.StartServer(t)

	t.Run("pages by 500 records", func(t *testing.T) {
		client, records := server.NewAccount(), newHighlights(501, "")
		client.Push("a", records[:500]...)
		client.Push("a", records[500])
		first := client.Pull("")
		second := client.Pull(first.Cursor)
		require.Equal(t, []bool{true, false}, []bool{first.HasMore, second.HasMore})
		require.Equal(t, records, append(first.Records, second.Records...))
	})
	t.Run("ends a page at 2 MB", func(t *testing.T) {
		client := server.NewAccount()
		for _, record := range newHighlights(10, strings.Repeat("x", 250<<10)) {
			client.Push("a", record)
		}
		first := client.Pull("")
		require.Equal(t, []int{9, 1}, []int{len(first.Records), len(client.Pull(first.Cursor).Records)})
	})
	t.Run("refuses a cursor from before a restore", func(t *testing.T) {
		client := server.NewAccount()
		cursor := client.Pull("").Cursor
		_, err := server.Pool.Exec(t.Context(), `UPDATE users SET sync_epoch = DEFAULT`)
		require.NoError(t, err)
		require.Equal(t, apperr.Conflict, client.Send(http.MethodGet, "/sync/pull?since="+cursor, nil).GetErrorCode())
	})
}

func TestConcurrentPushesNeverLetAPullSkipARecord(t *testing.T) {
	client := apitest.StartServer(t).NewAccount()
	const deviceCount, pushesPerDevice = 6, 20
	var pushers sync.WaitGroup
	for device := range deviceCount {
		pushers.Go(func() {
			for index := range pushesPerDevice {
				client.Push(fmt.Sprint(device), apitest.NewRecord("highlight", fmt.Sprint(device, "-", index), ""))
			}
		})
	}
	finished := make(chan struct{})
	go func() { pushers.Wait(); close(finished) }()

	var pulled []cloudsync.Record
	for cursor, isLastPull := "", false; !isLastPull; {
		select {
		case <-finished:
			isLastPull = true
		default:
		}
		page := client.Pull(cursor)
		pulled, cursor = append(pulled, page.Records...), page.Cursor
	}

	require.Len(t, pulled, deviceCount*pushesPerDevice)
}

func TestAPullIncludesARecordThatIsRewrittenWhileItRuns(t *testing.T) {
	server := apitest.StartServer(t)
	client := server.NewAccount()
	client.Push("a", newHighlights(2, "")...)
	tx, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	// The lock stops the pull after it has read the account's latest cursor.
	_, err = tx.Exec(t.Context(), `
		LOCK sync_records; UPDATE users SET sync_sequence = 3; UPDATE sync_records SET sequence = 3 WHERE sequence = 1`)
	require.NoError(t, err)
	var page httpapi.PullPage
	var pull sync.WaitGroup
	pull.Go(func() { page = client.Pull("") })
	server.WaitForBlockedBackend()

	require.NoError(t, tx.Commit(t.Context()))
	pull.Wait()

	require.Len(t, page.Records, 2)
	require.Empty(t, client.Pull(page.Cursor).Records)
}
