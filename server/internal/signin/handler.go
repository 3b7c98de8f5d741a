package signin

import (
	"context"

	"tenths/server/api"
	"tenths/server/internal/auth"
)

// Handler serves the token operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// CreateToken implements the createToken operation.
func (h *Handler) CreateToken(ctx context.Context, request api.CreateTokenRequestObject) (api.CreateTokenResponseObject, error) {
	session, err := h.service.ExchangeCode(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.CreateToken200JSONResponse(session), nil
}

// RevokeToken implements the revokeToken operation.
func (h *Handler) RevokeToken(ctx context.Context, _ api.RevokeTokenRequestObject) (api.RevokeTokenResponseObject, error) {
	if err := h.service.SignOut(ctx, auth.GetPrincipal(ctx)); err != nil {
		return nil, err
	}
	return api.RevokeToken204Response{}, nil
}
