package billing

import (
	"errors"
	"fmt"

	"pagelark/server/internal/clock"
)

// Config holds the stores' settings. A store without settings has no verifier, and its purchases grant nothing.
type Config struct {
	AppleBundleID     string   `env:"APPLE_BUNDLE_ID"`
	AppleEnvironments []string `env:"APPLE_ENVIRONMENTS" envDefault:"Production"`
	GooglePackageName string   `env:"GOOGLE_PACKAGE_NAME"`
	// GoogleServiceAccountKey is the content of the file that the variable names.
	GoogleServiceAccountKey string `env:"GOOGLE_SERVICE_ACCOUNT_FILE,file"`
}

// Verifiers holds the verifier of each store whose purchases the server accepts.
type Verifiers map[Store]Verifier

// NewVerifiers returns the verifiers of the configured stores.
func NewVerifiers(config Config, clock clock.Clock) (Verifiers, error) {
	verifiers := Verifiers{}
	for _, environment := range config.AppleEnvironments {
		if environment != "Production" && environment != "Sandbox" {
			return nil, fmt.Errorf("APPLE_ENVIRONMENTS has %q, expected Production or Sandbox", environment)
		}
	}
	if config.AppleBundleID != "" {
		verifiers[StoreApple] = &AppleVerifier{
			BundleID:     config.AppleBundleID,
			Environments: config.AppleEnvironments,
			RootSHA256:   AppleRootSHA256,
		}
	}
	if (config.GooglePackageName == "") != (config.GoogleServiceAccountKey == "") {
		return nil, errors.New("GOOGLE_PACKAGE_NAME and GOOGLE_SERVICE_ACCOUNT_FILE must be set together")
	}
	if config.GooglePackageName != "" {
		verifier, err := NewGoogleVerifier(GoogleAPIURL, config.GooglePackageName, []byte(config.GoogleServiceAccountKey), clock)
		if err != nil {
			return nil, fmt.Errorf("GOOGLE_SERVICE_ACCOUNT_FILE: %w", err)
		}
		verifiers[StoreGoogle] = verifier
	}
	return verifiers, nil
}
