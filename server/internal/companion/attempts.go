package companion

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"strconv"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"pagelark/server/internal/allowance"
	"pagelark/server/internal/apperr"
)

const (
	// maxAttemptCount allows one retry.
	maxAttemptCount = 2
	// requestRetention is how long a request's ID stays bound to it.
	requestRetention   = 24 * time.Hour
	transactionTimeout = 4 * time.Second
)

var allowanceKinds = map[Kind]allowance.Kind{Question: allowance.AIMessages, Summary: allowance.AISummaries}

// beginAttempt records an attempt at request. It reserves the allowance unless an earlier attempt still holds it.
func (s *Service) beginAttempt(ctx context.Context, caller allowance.Caller, request Request) error {
	return s.runTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		now := s.clock.Now()
		_, err := tx.Exec(ctx, `DELETE FROM ai_requests WHERE user_id = $1 AND created_at <= $2`, caller.UserID, now.Add(-requestRetention))
		if err != nil {
			return fmt.Errorf("delete expired AI requests: %w", err)
		}
		var isReserved bool
		err = tx.QueryRow(ctx, `
			INSERT INTO ai_requests AS stored (user_id, request_id, request_hash, attempt_count, failure_count, created_at)
			VALUES ($1, $2, $3, 1, 0, $4)
			ON CONFLICT (user_id, request_id) DO UPDATE SET attempt_count = stored.attempt_count + 1
			WHERE stored.request_hash = $3 AND stored.attempt_count < $5
			RETURNING failure_count < attempt_count - 1`,
			caller.UserID, request.ID, hashRequest(request), now, maxAttemptCount).Scan(&isReserved)
		if errors.Is(err, pgx.ErrNoRows) {
			return apperr.New(apperr.Conflict, "requestId %s belongs to another request, or has already been retried", request.ID)
		}
		if err != nil {
			return fmt.Errorf("record AI request %s: %w", request.ID, err)
		}
		if !isReserved {
			if err := s.reserveAllowance(ctx, tx, caller, request); err != nil {
				return err
			}
		}
		return s.allowances.SpendGuestBudget(ctx, tx, caller)
	})
}

func (s *Service) reserveAllowance(ctx context.Context, tx pgx.Tx, caller allowance.Caller, request Request) error {
	reservationID, err := s.allowances.Reserve(ctx, tx, caller, allowanceKinds[request.Prompt.Kind])
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `UPDATE ai_requests SET reservation_id = $3 WHERE user_id = $1 AND request_id = $2`,
		caller.UserID, request.ID, reservationID)
	return err
}

// failAttempt refunds the allowance once every attempt at the request has failed. An attempt that is still running, or
// that delivered an answer, keeps the charge.
func (s *Service) failAttempt(ctx context.Context, userID, requestID uuid.UUID) error {
	return s.runTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		var reservationID uuid.UUID
		var isRefundDue bool
		err := tx.QueryRow(ctx, `
			UPDATE ai_requests SET failure_count = failure_count + 1 WHERE user_id = $1 AND request_id = $2
			RETURNING reservation_id, failure_count = attempt_count`, userID, requestID).Scan(&reservationID, &isRefundDue)
		if err != nil || !isRefundDue {
			return err
		}
		return allowance.Refund(ctx, tx, reservationID)
	})
}

// runTransaction ignores the request's cancellation, which would leave the outcome of a commit unknown.
func (s *Service) runTransaction(ctx context.Context, run func(context.Context, pgx.Tx) error) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), transactionTimeout)
	defer cancel()
	return pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error { return run(ctx, tx) })
}

// hashRequest includes the ID, so that equal passages have unrelated hashes.
func hashRequest(request Request) []byte {
	hash := sha256.New()
	for _, field := range []string{
		request.ID.String(), request.DocumentID, string(request.Prompt.Kind), request.Prompt.Question, request.Prompt.Passage,
		strconv.FormatBool(request.Prompt.IsSelection),
	} {
		hash.Write(fmt.Appendf(nil, "%d:%s", len(field), field))
	}
	return hash.Sum(nil)
}
