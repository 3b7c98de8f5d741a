package activity

import (
	"context"

	"tenths/server/api"
	"tenths/server/internal/auth"
)

// Handler implements the recordActivity operation.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// RecordActivity implements api.StrictServerInterface.
func (h *Handler) RecordActivity(ctx context.Context, request api.RecordActivityRequestObject) (api.RecordActivityResponseObject, error) {
	err := h.service.RecordActivity(ctx, auth.GetPrincipal(ctx).User, request.Body.Events)
	if err != nil {
		return nil, err
	}
	return api.RecordActivity204Response{}, nil
}
