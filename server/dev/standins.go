package main

import "pagelark/server/internal/app"

// defaultEnvironment holds the values of variables that the environment does not set.
var defaultEnvironment = map[string]string{
	"DATABASE_URL":          "postgres://postgres@localhost:5432/pagelark?sslmode=disable",
	"TOKEN_SECRET":          "pagelark-development-secret-0123456789",
	"RATE_LIMIT_MULTIPLIER": "1000",
	"BCRYPT_COST":           "6",
	"FILE_DIRECTORY":        "data/files",
	"REDIS_URL":             "redis://localhost:6379",
}

// applyStandIns replaces the production dependencies that a development machine lacks.
func applyStandIns(dependencies *app.Dependencies) {
	dependencies.Mailer = devMailbox
	dependencies.AdDuration = 0 // The fake ad ends on demand.
	dependencies.ArticleAddressPolicy = isPublicOrLoopbackAddress
	dependencies.PurchaseVerifiers[fakeStore] = fakeVerifier{clock: dependencies.Clock}
}
