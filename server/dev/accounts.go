package main

import (
	"context"
	"errors"
	"fmt"
	"net/http"
	"sync"

	"pagelark/server/internal/account"
	"pagelark/server/internal/mail"
)

const testPassword = "pagelark-dev"

var testEmails = []string{"reader@example.org", "second@example.org"}

// createTestLogins registers the accounts in testEmails, unless they exist.
func createTestLogins(ctx context.Context, accounts *account.Service) error {
	for _, email := range testEmails {
		if _, err := accounts.Register(ctx, email, testPassword); err != nil && !errors.Is(err, account.ErrEmailTaken) {
			return fmt.Errorf("create test login %s: %w", email, err)
		}
	}
	fmt.Printf("Test logins: %v, with the password %s\n", testEmails, testPassword)
	return nil
}

// mailbox prints each message, and serves the latest one for an address at GET /dev/mail?to=ADDRESS.
type mailbox struct {
	textByAddress sync.Map
}

func (m *mailbox) Send(_ context.Context, message mail.Message) error {
	m.textByAddress.Store(message.To, message.Text)
	fmt.Printf("Mail to %s: %s\n%s\n", message.To, message.Subject, message.Text)
	return nil
}

func (m *mailbox) ServeHTTP(w http.ResponseWriter, r *http.Request) {
	text, ok := m.textByAddress.Load(r.URL.Query().Get("to"))
	if !ok {
		http.NotFound(w, r)
		return
	}
	fmt.Fprint(w, text)
}
