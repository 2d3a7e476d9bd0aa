// Package report stores the ads and AI answers that users report.
package report

import (
	"context"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"pagelark/server/internal/database"
)

// retention bounds how long the server keeps a reported answer, which can quote the user's document.
const retention = 90 * 24 * time.Hour

// Report is one complaint. Content is a creative's id or the text of an answer.
type Report struct {
	UserID    uuid.UUID
	Kind      string
	Content   string
	Reason    string
	CreatedAt time.Time
}

// Insert stores report.
func Insert(ctx context.Context, db database.Querier, report Report) error {
	// A PostgreSQL text value cannot hold NUL, which text from a PDF can contain.
	content := strings.ReplaceAll(report.Content, "\x00", "")
	_, err := db.Exec(ctx, `
		INSERT INTO reports (id, user_id, kind, content, reason, created_at) VALUES ($1, $2, $3, $4, $5, $6)`,
		uuid.New(), report.UserID, report.Kind, content, report.Reason, report.CreatedAt)
	if err != nil {
		return fmt.Errorf("store %s report of user %s: %w", report.Kind, report.UserID, err)
	}
	return nil
}

// DeleteOld removes the reports that are older than retention at now.
func DeleteOld(ctx context.Context, db database.Querier, now time.Time) error {
	_, err := db.Exec(ctx, `DELETE FROM reports WHERE created_at <= $1`, now.Add(-retention))
	return err
}
