package billing

import "pagelark/server/internal/apperr"

// The failures that a client may see. Details are added by wrapping, and stay on the server.
var (
	ErrPurchaseInvalid  = apperr.New(apperr.InvalidPurchase, "the store did not issue this proof for a Premium product of this app")
	ErrPurchaseOwned    = apperr.New(apperr.Conflict, "the purchase belongs to another account")
	ErrStoreUnavailable = apperr.New(apperr.Unavailable, "the store is not configured or did not answer")
)
