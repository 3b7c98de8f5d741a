// Package auth verifies passwords, and issues, checks and revokes session tokens.
package auth

import (
	"context"

	"github.com/google/uuid"

	"tenths/server/internal/firms"
	"tenths/server/internal/users"
)

// Principal is the authenticated caller, as stored when the request began.
type Principal struct {
	Firm    firms.Firm
	User    users.User
	TokenID uuid.UUID
}

type principalKey struct{}

// WithPrincipal returns a context that carries principal.
func WithPrincipal(ctx context.Context, principal Principal) context.Context {
	return context.WithValue(ctx, principalKey{}, principal)
}

// HasPrincipal reports whether ctx belongs to an authenticated request.
func HasPrincipal(ctx context.Context) bool {
	return ctx.Value(principalKey{}) != nil
}

// GetPrincipal returns the caller. It panics on an unauthenticated route, so that a routing
// mistake cannot run a query with an empty firm or user.
func GetPrincipal(ctx context.Context) Principal {
	principal, ok := ctx.Value(principalKey{}).(Principal)
	if !ok {
		panic("auth: context has no principal")
	}
	return principal
}
