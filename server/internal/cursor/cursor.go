// Package cursor issues the opaque `updatedSince` values of the change feeds.
//
// A cursor holds a version from a change counter. The counter's row stays locked until its writer
// commits, so versions become visible in order. A timestamp or sequence would skip rows whose
// transaction commits late.
package cursor

import (
	"encoding/base64"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
)

// Position is the last row that a client has received. The zero value precedes every row.
type Position struct {
	Version int64
	ID      uuid.UUID
}

// SelectRowsAfter is a GORM scope that selects the rows after the position, in feed order.
func (p Position) SelectRowsAfter(query *gorm.DB) *gorm.DB {
	return query.Where("(version, id) > (?, ?)", p.Version, p.ID).Order("version, id")
}

type envelope[State any] struct {
	SyncEpoch string
	State     State
}

// Encode returns the cursor for state.
func Encode[State any](syncEpoch string, state State) (string, error) {
	data, err := json.Marshal(envelope[State]{SyncEpoch: syncEpoch, State: state})
	if err != nil {
		return "", fmt.Errorf("encode cursor: %w", err)
	}
	return base64.RawURLEncoding.EncodeToString(data), nil
}

// Decode returns the state in updatedSince, or the zero state if it is absent.
func Decode[State any](syncEpoch string, updatedSince *string) (State, error) {
	var decoded envelope[State]
	if updatedSince == nil || *updatedSince == "" {
		return decoded.State, nil
	}
	data, err := base64.RawURLEncoding.DecodeString(*updatedSince)
	if err != nil || json.Unmarshal(data, &decoded) != nil {
		return decoded.State, apperror.New(api.ErrorReasonInvalidRequest, "updatedSince is not a cursor from this server")
	}
	return decoded.State, CheckEpoch(syncEpoch, decoded.SyncEpoch)
}
