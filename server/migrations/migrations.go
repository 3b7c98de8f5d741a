// Package migrations embeds the SQL files that golang-migrate applies.
package migrations

import "embed"

// Files holds every up and down migration.
//
//go:embed *.sql
var Files embed.FS
