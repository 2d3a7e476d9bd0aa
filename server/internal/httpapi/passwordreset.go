package httpapi

import (
	"context"
	"time"

	"pagelark/server/internal/apperr"
	"pagelark/server/internal/cloudsync"
	"pagelark/server/internal/mail"
	"pagelark/server/internal/ratelimit"
)

const mailTimeout = time.Minute

var (
	resetCodeByAddressRule = ratelimit.Rule{Name: "reset code from one address", Limit: 10, Window: time.Hour}
	resetCodeByEmailRule   = ratelimit.Rule{Name: "reset code for one email", Limit: 3, Window: time.Hour}
	resetByAddressRule     = ratelimit.Rule{Name: "password reset from one address", Limit: 30, Window: time.Hour}
	resetByEmailRule       = ratelimit.Rule{Name: "password reset for one email", Limit: 20, Window: time.Hour}
)

// RequestResetCode implements POST /auth/reset-code.
func (h *Handlers) RequestResetCode(ctx context.Context, request RequestResetCodeRequestObject) (RequestResetCodeResponseObject, error) {
	if h.Mailer == nil {
		return nil, apperr.New(apperr.Unavailable, "the server sends no mail: SMTP_HOST is not set")
	}
	email, err := h.countEmailRequest(ctx, request.Body.Email, resetCodeByAddressRule, resetCodeByEmailRule)
	if err != nil {
		return nil, err
	}
	message, err := h.Accounts.CreateResetCode(ctx, email)
	if err != nil {
		return nil, err
	}
	if message != nil {
		// Waiting for delivery would reveal, by its duration or its failure, that the account exists.
		go h.sendMail(context.WithoutCancel(ctx), *message)
	}
	return RequestResetCode204Response{}, nil
}

// ResetPassword implements POST /auth/reset-password.
func (h *Handlers) ResetPassword(ctx context.Context, request ResetPasswordRequestObject) (ResetPasswordResponseObject, error) {
	email, err := h.countEmailRequest(ctx, request.Body.Email, resetByAddressRule, resetByEmailRule)
	if err != nil {
		return nil, err
	}
	session, err := h.Accounts.ResetPassword(ctx, email, request.Body.Code, request.Body.Password)
	if err != nil {
		return nil, err
	}
	if err := cloudsync.NotifyChange(ctx, h.Pool, session.AccountID); err != nil {
		return nil, err
	}
	return ResetPassword200JSONResponse(session), h.mergeGuest(ctx, request.Body.GuestToken, session)
}

func (h *Handlers) sendMail(ctx context.Context, message mail.Message) {
	ctx, cancel := context.WithTimeout(ctx, mailTimeout)
	defer cancel()
	if err := h.Mailer.Send(ctx, message); err != nil {
		h.Logger.ErrorContext(ctx, "mail was not sent", "error", err)
	}
}
