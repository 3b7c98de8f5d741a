package timers

import (
	"context"

	"tenths/server/api"
	"tenths/server/internal/auth"
)

// Handler implements the syncTimers operation.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// SyncTimers implements api.StrictServerInterface.
func (h *Handler) SyncTimers(ctx context.Context, request api.SyncTimersRequestObject) (api.SyncTimersResponseObject, error) {
	results, err := h.service.SyncTimers(ctx, auth.GetPrincipal(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.SyncTimers200JSONResponse(results), nil
}
