// Package apikeys issues, checks and revokes the credentials of the integration API.
package apikeys

import (
	"context"
	"time"

	"github.com/google/uuid"

	"tenths/server/internal/audit"
	"tenths/server/internal/firms"
)

// Key is a row of api_keys. Its secret is stored only as a hash.
type Key struct {
	ID         uuid.UUID
	FirmID     string
	Name       string
	SecretHash string
	// SecretSuffix lets an administrator match a key to a system's configuration.
	SecretSuffix string
	CreatedAt    time.Time
	LastUsedAt   *time.Time
	RevokedAt    *time.Time
}

// TableName implements GORM's Tabler.
func (Key) TableName() string {
	return "api_keys"
}

// Principal is an authenticated key and its firm.
type Principal struct {
	Firm firms.Firm
	Key  Key
}

// GetActor returns the key as the audit log names it.
func (p Principal) GetActor() audit.Actor {
	return audit.Actor{Label: "API key " + p.Key.Name}
}

type principalKey struct{}

// WithPrincipal returns a context that carries principal.
func WithPrincipal(ctx context.Context, principal Principal) context.Context {
	return context.WithValue(ctx, principalKey{}, principal)
}

// GetPrincipal returns the caller. It panics on a route that does not require an API key.
func GetPrincipal(ctx context.Context) Principal {
	principal, ok := ctx.Value(principalKey{}).(Principal)
	if !ok {
		panic("apikeys: context has no principal")
	}
	return principal
}
