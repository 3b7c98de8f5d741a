package main

import (
	"tenths/server/internal/config"
	"tenths/server/internal/objectstore"
	"tenths/server/internal/receipts"
)

// newObjectStore returns nil, which disables receipts, if no store is configured.
func newObjectStore(settings config.ObjectStore) receipts.ObjectStore {
	if !settings.IsConfigured() {
		return nil
	}
	return objectstore.NewS3(settings)
}
