package httpapi

import (
	"context"
	"errors"
	"time"

	"pagelark/server/internal/account"
	"pagelark/server/internal/allowance"
	"pagelark/server/internal/cloudsync"
	"pagelark/server/internal/ratelimit"
)

var (
	guestCreationRule   = ratelimit.Rule{Name: "guest creation", Limit: 20, Window: time.Hour}
	registrationRule    = ratelimit.Rule{Name: "registration", Limit: 10, Window: time.Hour}
	signInByAddressRule = ratelimit.Rule{Name: "sign-in from one address", Limit: 30, Window: 15 * time.Minute}
	signInByEmailRule   = ratelimit.Rule{Name: "sign-in to one email", Limit: 10, Window: 15 * time.Minute}
	accountDeletionRule = ratelimit.Rule{Name: "account deletion", Limit: 10, Window: 15 * time.Minute}
)

// CreateGuest implements POST /auth/guest.
func (h *Handlers) CreateGuest(ctx context.Context, _ CreateGuestRequestObject) (CreateGuestResponseObject, error) {
	if err := h.Limiter.CountRequest(ctx, guestCreationRule, getClientAddress(ctx)); err != nil {
		return nil, err
	}
	token, err := h.Accounts.CreateGuest(ctx)
	if err != nil {
		return nil, err
	}
	return CreateGuest200JSONResponse{Token: token}, nil
}

// Register implements POST /auth/register.
func (h *Handlers) Register(ctx context.Context, request RegisterRequestObject) (RegisterResponseObject, error) {
	email, err := account.NormalizeEmail(request.Body.Email)
	if err != nil {
		return nil, err
	}
	if err := h.Limiter.CountRequest(ctx, registrationRule, getClientAddress(ctx)); err != nil {
		return nil, err
	}
	session, err := h.Accounts.Register(ctx, email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	return Register200JSONResponse(session), h.mergeGuest(ctx, request.Body.GuestToken, session)
}

// SignIn implements POST /auth/login.
func (h *Handlers) SignIn(ctx context.Context, request SignInRequestObject) (SignInResponseObject, error) {
	email, err := h.countEmailRequest(ctx, request.Body.Email, signInByAddressRule, signInByEmailRule)
	if err != nil {
		return nil, err
	}
	session, err := h.Accounts.SignIn(ctx, email, request.Body.Password)
	if err != nil {
		return nil, err
	}
	return SignIn200JSONResponse(session), h.mergeGuest(ctx, request.Body.GuestToken, session)
}

// DeleteAccount implements DELETE /account.
func (h *Handlers) DeleteAccount(ctx context.Context, request DeleteAccountRequestObject) (DeleteAccountResponseObject, error) {
	accountID := getUser(ctx).ID
	if err := h.Limiter.CountRequest(ctx, accountDeletionRule, accountID.String()); err != nil {
		return nil, err
	}
	if err := h.Accounts.DeleteAccount(ctx, accountID, request.Body.Password); err != nil {
		return nil, err
	}
	// The notification makes the account's other devices sync, and so learn that their tokens are revoked.
	return DeleteAccount204Response{}, cloudsync.NotifyChange(ctx, h.Pool, accountID)
}

// countEmailRequest counts a request against its address and its email, and returns the normalised email.
func (h *Handlers) countEmailRequest(ctx context.Context, typedEmail string, byAddress, byEmail ratelimit.Rule) (string, error) {
	email, err := account.NormalizeEmail(typedEmail)
	if err != nil {
		return "", err
	}
	if err := h.Limiter.CountRequest(ctx, byAddress, getClientAddress(ctx)); err != nil {
		return "", err
	}
	return email, h.Limiter.CountRequest(ctx, byEmail, email)
}

// mergeGuest ignores an absent or expired guestToken, which must not prevent signing in.
func (h *Handlers) mergeGuest(ctx context.Context, guestToken *string, session account.Session) error {
	if guestToken == nil {
		return nil
	}
	guest, _, err := h.Accounts.Authenticate(ctx, *guestToken)
	if err != nil && !errors.Is(err, account.ErrInvalidToken) {
		return err
	}
	if !guest.IsGuest {
		return nil
	}
	return allowance.MergeGuest(ctx, h.Pool, guest.ID, session.AccountID)
}
