// Package integration serves the API of the firm's own time system, over the console's services.
package integration

import (
	"tenths/server/internal/codes"
	"tenths/server/internal/entries"
	"tenths/server/internal/exports"
	"tenths/server/internal/notifications"
)

// Handler implements the operations tagged `integration`.
type Handler struct {
	codeEditor *codes.Editor
	exports    *exports.Service
	entries    *entries.Service
	mail       *notifications.Enqueuer
}

// NewHandler returns a Handler.
func NewHandler(codeEditor *codes.Editor, exports *exports.Service, entries *entries.Service, mail *notifications.Enqueuer) *Handler {
	return &Handler{codeEditor: codeEditor, exports: exports, entries: entries, mail: mail}
}
