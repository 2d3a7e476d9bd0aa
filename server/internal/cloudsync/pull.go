package cloudsync

import (
	"context"
	"fmt"

	"github.com/google/uuid"
)

const (
	maxPageRecords = 500
	maxPageBytes   = 2 << 20
)

// Page holds the records written after a cursor, in the order of writing.
type Page struct {
	Records []Record
	Cursor  string
	HasMore bool
}

// Pull returns the page that follows since. An empty since is the start.
func (s *Service) Pull(ctx context.Context, accountID uuid.UUID, since string) (Page, error) {
	var latest cursor
	err := s.pool.QueryRow(ctx, `SELECT sync_epoch, sync_sequence FROM users WHERE id = $1`, accountID).
		Scan(&latest.epoch, &latest.sequence)
	if err != nil {
		return Page{}, fmt.Errorf("select latest cursor: %w", err)
	}
	position, err := parseCursor(since, latest)
	if err != nil {
		return Page{}, err
	}
	page := Page{Records: []Record{}, Cursor: latest.String()}
	if position == latest {
		return page, nil
	}

	// The query also returns writes made since latest was read. Without them, a page would lack a record rewritten
	// meanwhile, such as the document into which a deleted one has merged.
	rows, _ := s.pool.Query(ctx, `
		SELECT collection, id, updated_at, deleted, data, sequence FROM sync_records
		WHERE user_id = $1 AND sequence > $2 ORDER BY sequence LIMIT $3`,
		accountID, position.sequence, maxPageRecords)
	defer rows.Close()
	for byteCount := 0; !page.HasMore && rows.Next(); {
		record, err := scanRecord(rows, &position.sequence)
		if err != nil {
			return Page{}, fmt.Errorf("scan record: %w", err)
		}
		page.Records = append(page.Records, record)
		byteCount += len(record.Data)
		page.HasMore = len(page.Records) == maxPageRecords || byteCount >= maxPageBytes
	}
	if page.HasMore || position.sequence > latest.sequence {
		page.Cursor = position.String()
	}
	return page, rows.Err()
}
