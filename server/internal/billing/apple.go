package billing

import (
	"context"
	"fmt"
	"slices"
	"time"
)

// AppleVerifier checks the App Store's signed transactions and notifications. It makes no network request.
type AppleVerifier struct {
	BundleID string
	// Environments lists the accepted values of a payload's environment: Production, Sandbox or both.
	Environments []string
	RootSHA256   string
}

// AppleNotification is a verified App Store Server Notification V2.
type AppleNotification struct {
	ID string
	// Purchase is nil when the notification concerns no Premium purchase in an accepted environment.
	Purchase *Purchase
}

type appleTransaction struct {
	signedPayload
	TransactionID         string `json:"transactionId"`
	OriginalTransactionID string `json:"originalTransactionId"`
	BundleID              string `json:"bundleId"`
	Environment           string `json:"environment"`
	ProductID             string `json:"productId"`
	AppAccountToken       string `json:"appAccountToken"`
	ExpiresDate           int64  `json:"expiresDate"`
	RevocationDate        int64  `json:"revocationDate"`
	IsUpgraded            bool   `json:"isUpgraded"`
}

type appleRenewalInfo struct {
	signedPayload
	GracePeriodExpiresDate int64 `json:"gracePeriodExpiresDate"`
}

type appleNotificationPayload struct {
	signedPayload
	NotificationType string `json:"notificationType"`
	NotificationUUID string `json:"notificationUUID"`
	Data             struct {
		SignedTransactionInfo string `json:"signedTransactionInfo"`
		SignedRenewalInfo     string `json:"signedRenewalInfo"`
	} `json:"data"`
}

// VerifyPurchase verifies the JWS representation of a StoreKit transaction.
func (verifier *AppleVerifier) VerifyPurchase(_ context.Context, proof string) (Purchase, error) {
	transaction, err := verifier.decodeTransaction(proof)
	if err != nil {
		return Purchase{}, err
	}
	if !verifier.isAccepted(transaction) {
		return Purchase{}, fmt.Errorf("%w: productId %q in environment %q is not accepted",
			ErrPurchaseInvalid, transaction.ProductID, transaction.Environment)
	}
	return transaction.toPurchase(), nil
}

// VerifyNotification verifies the signedPayload of a notification and the payloads nested in it.
func (verifier *AppleVerifier) VerifyNotification(jws string) (AppleNotification, error) {
	var payload appleNotificationPayload
	if err := decodeSignedPayload(jws, &payload, verifier.RootSHA256); err != nil {
		return AppleNotification{}, err
	}
	if payload.NotificationUUID == "" {
		return AppleNotification{}, fmt.Errorf("%w: notificationUUID is missing", ErrPurchaseInvalid)
	}
	notification := AppleNotification{ID: payload.NotificationUUID}
	if payload.Data.SignedTransactionInfo == "" {
		return notification, nil
	}
	transaction, err := verifier.decodeTransaction(payload.Data.SignedTransactionInfo)
	if err != nil || !verifier.isAccepted(transaction) {
		return notification, err
	}
	if payload.Data.SignedRenewalInfo != "" {
		var renewal appleRenewalInfo
		if err := decodeSignedPayload(payload.Data.SignedRenewalInfo, &renewal, verifier.RootSHA256); err != nil {
			return AppleNotification{}, err
		}
		transaction.ExpiresDate = max(transaction.ExpiresDate, renewal.GracePeriodExpiresDate)
	}
	purchase := transaction.toPurchase()
	purchase.IsRefundReversed = payload.NotificationType == "REFUND_REVERSED"
	notification.Purchase = &purchase
	return notification, nil
}

func (verifier *AppleVerifier) decodeTransaction(jws string) (appleTransaction, error) {
	var transaction appleTransaction
	if err := decodeSignedPayload(jws, &transaction, verifier.RootSHA256); err != nil {
		return appleTransaction{}, err
	}
	if transaction.BundleID != verifier.BundleID {
		return appleTransaction{}, fmt.Errorf("%w: bundleId %q belongs to another app", ErrPurchaseInvalid, transaction.BundleID)
	}
	return transaction, nil
}

func (verifier *AppleVerifier) isAccepted(transaction appleTransaction) bool {
	return IsPremiumProduct(transaction.ProductID) && slices.Contains(verifier.Environments, transaction.Environment)
}

func (transaction appleTransaction) toPurchase() Purchase {
	purchase := Purchase{
		Store:          StoreApple,
		ID:             transaction.TransactionID,
		SubscriptionID: transaction.OriginalTransactionID,
		AccountID:      parseAccountID(transaction.AppAccountToken),
		ObservedAt:     transaction.getSignedAt(),
		ExpiresAt:      new(time.UnixMilli(transaction.ExpiresDate)),
	}
	switch {
	case transaction.RevocationDate != 0:
		purchase.RevokedAt = new(time.UnixMilli(transaction.RevocationDate))
	case transaction.IsUpgraded:
		// Apple refunds the rest of the period when another plan replaces this one.
		purchase.RevokedAt = new(transaction.getSignedAt())
	}
	return purchase
}
