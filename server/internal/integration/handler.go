// Package integration serves the API of the firm's own time system, over the console's services.
package integration

import (
	"tenths/server/internal/codes"
	"tenths/server/internal/entries"
	"tenths/server/internal/exports"
)

// Handler implements the operations tagged `integration`.
type Handler struct {
	codeEditor *codes.Editor
	exports    *exports.Service
	entries    *entries.Service
}

// NewHandler returns a Handler.
func NewHandler(codeEditor *codes.Editor, exports *exports.Service, entries *entries.Service) *Handler {
	return &Handler{codeEditor: codeEditor, exports: exports, entries: entries}
}
