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
	// reservationLifetime exceeds the operation's 25 seconds and its last transaction. It refunds an attempt whose
	// process died.
	reservationLifetime = 35 * time.Second
)

var allowanceKinds = map[Kind]allowance.Kind{Question: allowance.AIMessages, Summary: allowance.AISummaries}

// beginAttempt records an attempt at request, and returns its reservation. That is a new one unless an earlier attempt's
// still counts.
func (s *Service) beginAttempt(ctx context.Context, caller allowance.Caller, request Request) (reservationID uuid.UUID, err error) {
	err = pgx.BeginFunc(ctx, s.pool, func(tx pgx.Tx) error {
		if reservationID, err = s.countAttempt(ctx, tx, caller.UserID, request); err != nil {
			return err
		}
		expiresAt := s.clock.Now().Add(reservationLifetime)
		isReserved, err := s.allowances.ExtendReservation(ctx, tx, reservationID, expiresAt)
		if err == nil && !isReserved {
			reservationID, err = s.reserveAllowance(ctx, tx, caller, request, expiresAt)
		}
		if err != nil {
			return err
		}
		return s.allowances.SpendGuestBudget(ctx, tx, caller)
	})
	return reservationID, err
}

// countAttempt binds the request's ID to its content, and returns the reservation of an earlier attempt, or uuid.Nil.
func (s *Service) countAttempt(ctx context.Context, tx pgx.Tx, userID uuid.UUID, request Request) (uuid.UUID, error) {
	now := s.clock.Now()
	_, err := tx.Exec(ctx, `DELETE FROM ai_requests WHERE user_id = $1 AND request_id = $2 AND created_at <= $3`,
		userID, request.ID, now.Add(-requestRetention))
	if err != nil {
		return uuid.Nil, fmt.Errorf("delete expired AI request %s: %w", request.ID, err)
	}
	var reservationID uuid.NullUUID
	err = tx.QueryRow(ctx, `
		INSERT INTO ai_requests AS stored (user_id, request_id, request_hash, attempt_count, failure_count, created_at)
		VALUES ($1, $2, $3, 1, 0, $4)
		ON CONFLICT (user_id, request_id) DO UPDATE SET attempt_count = stored.attempt_count + 1
		WHERE stored.request_hash = $3 AND stored.attempt_count < $5
		RETURNING reservation_id`, userID, request.ID, hashRequest(request), now, maxAttemptCount).Scan(&reservationID)
	if errors.Is(err, pgx.ErrNoRows) {
		return uuid.Nil, apperr.New(apperr.Conflict, "requestId %s belongs to another request, or has already been retried", request.ID)
	}
	if err != nil {
		return uuid.Nil, fmt.Errorf("record AI request %s: %w", request.ID, err)
	}
	return reservationID.UUID, nil
}

func (s *Service) reserveAllowance(
	ctx context.Context, tx pgx.Tx, caller allowance.Caller, request Request, expiresAt time.Time,
) (uuid.UUID, error) {
	reservationID, err := s.allowances.ReserveUntil(ctx, tx, caller, allowanceKinds[request.Prompt.Kind], expiresAt)
	if err != nil {
		return uuid.Nil, err
	}
	_, err = tx.Exec(ctx, `UPDATE ai_requests SET reservation_id = $3 WHERE user_id = $1 AND request_id = $2`,
		caller.UserID, request.ID, reservationID)
	return reservationID, err
}

// completeAttempt makes the charge for an answer permanent.
func (s *Service) completeAttempt(ctx context.Context, reservationID uuid.UUID) error {
	return s.runFinalTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
		return allowance.ConfirmReservation(ctx, tx, reservationID)
	})
}

// failAttempt refunds the allowance once every attempt at the request has failed. An attempt that is still running, or
// that delivered an answer, keeps the charge.
func (s *Service) failAttempt(ctx context.Context, userID, requestID uuid.UUID) error {
	return s.runFinalTransaction(ctx, func(ctx context.Context, tx pgx.Tx) error {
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

// DeleteExpiredRequests removes the requests whose IDs are no longer bound to them.
func (s *Service) DeleteExpiredRequests(ctx context.Context) error {
	_, err := s.pool.Exec(ctx, `DELETE FROM ai_requests WHERE created_at <= $1`, s.clock.Now().Add(-requestRetention))
	return err
}

// runFinalTransaction ignores the request's cancellation, since an attempt must also end after a timeout.
func (s *Service) runFinalTransaction(ctx context.Context, run func(context.Context, pgx.Tx) error) error {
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
