// Package migrations embeds the database schema.
package migrations

import "embed"

// Files holds every NNNN_name.up.sql and NNNN_name.down.sql file.
//
//go:embed *.sql
var Files embed.FS
