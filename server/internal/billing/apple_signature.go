package billing

import (
	"crypto/sha256"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"encoding/hex"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// AppleRootSHA256 is the fingerprint of Apple Root CA - G3, which ends the chain of everything the App Store signs.
const AppleRootSHA256 = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"

const appleChainLength = 3

// Apple issues many certificates under the same root. These extensions mark the ones that sign for the App Store.
var (
	appleLeafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	appleIntermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// signedPayload is the part that every App Store payload shares.
type signedPayload struct {
	jwt.RegisteredClaims
	SignedDate int64 `json:"signedDate"`
}

func (payload signedPayload) getSignedAt() time.Time {
	return time.UnixMilli(payload.SignedDate)
}

type appleClaims interface {
	jwt.Claims
	getSignedAt() time.Time
}

// decodeSignedPayload fills claims from a JWS whose certificate chain was valid when the payload was signed.
func decodeSignedPayload(jws string, claims appleClaims, rootSHA256 string) error {
	getSigningKey := func(token *jwt.Token) (any, error) {
		chain, err := parseCertificateChain(token.Header["x5c"])
		if err != nil {
			return nil, err
		}
		return chain[0].PublicKey, verifyCertificateChain(chain, rootSHA256, claims.getSignedAt())
	}
	if _, err := jwt.ParseWithClaims(jws, claims, getSigningKey, jwt.WithValidMethods([]string{"ES256"})); err != nil {
		return fmt.Errorf("%w: %w", ErrPurchaseInvalid, err)
	}
	return nil
}

func parseCertificateChain(header any) ([]*x509.Certificate, error) {
	entries, _ := header.([]any)
	if len(entries) != appleChainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(entries), appleChainLength)
	}
	chain := make([]*x509.Certificate, len(entries))
	for index, entry := range entries {
		encoded, _ := entry.(string)
		der, err := base64.StdEncoding.DecodeString(encoded)
		if err != nil {
			return nil, fmt.Errorf("decode x5c[%d]: %w", index, err)
		}
		if chain[index], err = x509.ParseCertificate(der); err != nil {
			return nil, fmt.Errorf("parse x5c[%d]: %w", index, err)
		}
	}
	return chain, nil
}

func verifyCertificateChain(chain []*x509.Certificate, rootSHA256 string, signedAt time.Time) error {
	leaf, intermediate, root := chain[0], chain[1], chain[2]
	fingerprint := sha256.Sum256(root.Raw)
	if hex.EncodeToString(fingerprint[:]) != rootSHA256 {
		return fmt.Errorf("root certificate %x is not the pinned root", fingerprint)
	}
	if !hasExtension(leaf, appleLeafOID) || !hasExtension(intermediate, appleIntermediateOID) {
		return errors.New("certificate chain lacks the App Store extensions")
	}
	options := x509.VerifyOptions{
		Roots:         x509.NewCertPool(),
		Intermediates: x509.NewCertPool(),
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	}
	options.Roots.AddCert(root)
	options.Intermediates.AddCert(intermediate)
	verifiedChains, err := leaf.Verify(options)
	if err != nil {
		return err
	}
	if len(verifiedChains[0]) != appleChainLength {
		return errors.New("leaf certificate is not issued by the intermediate")
	}
	return nil
}

func hasExtension(certificate *x509.Certificate, oid asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool {
		return extension.Id.Equal(oid)
	})
}
