package account

import (
	"net/mail"
	"strings"
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/text/unicode/norm"

	"pagelark/server/internal/apperr"
)

const (
	minPasswordLength = 8
	// bcrypt reads no further than this.
	maxPasswordBytes = 72
)

// ErrInvalidCredentials reports an unknown email and a wrong password alike.
var ErrInvalidCredentials = apperr.New(apperr.InvalidCredentials, "the email or the password is incorrect")

// NormalizeEmail returns email in lower case, without surrounding spaces.
func NormalizeEmail(email string) (string, error) {
	normalized := strings.ToLower(strings.TrimSpace(email))
	if parsed, err := mail.ParseAddress(normalized); err != nil || parsed.Address != normalized {
		return "", apperr.New(apperr.InvalidRequest, "email is not an email address")
	}
	return normalized, nil
}

// encodePassword composes accents, which keyboards produce in either form.
func encodePassword(password string) ([]byte, error) {
	encoded := norm.NFC.Bytes([]byte(password))
	if len(encoded) > maxPasswordBytes {
		return nil, apperr.New(apperr.InvalidRequest, "password exceeds %d bytes", maxPasswordBytes)
	}
	return encoded, nil
}

func (s *Service) hashPassword(password string) (string, error) {
	encoded, err := encodePassword(password)
	if err != nil {
		return "", err
	}
	if utf8.RuneCount(encoded) < minPasswordLength {
		return "", apperr.New(apperr.InvalidRequest, "password has fewer than %d characters", minPasswordLength)
	}
	hash, err := bcrypt.GenerateFromPassword(encoded, s.bcryptCost)
	return string(hash), err
}

// verifyPassword takes as long for an empty passwordHash, so that its duration does not reveal an unknown email.
func (s *Service) verifyPassword(passwordHash, password string) error {
	encoded, err := encodePassword(password)
	if err != nil {
		return err
	}
	if passwordHash == "" {
		_, _ = bcrypt.GenerateFromPassword(encoded, s.bcryptCost)
		return ErrInvalidCredentials
	}
	if bcrypt.CompareHashAndPassword([]byte(passwordHash), encoded) != nil {
		return ErrInvalidCredentials
	}
	return nil
}
