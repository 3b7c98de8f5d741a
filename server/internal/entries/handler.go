package entries

import (
	"context"

	"tenths/server/api"
	"tenths/server/internal/auth"
)

// Handler implements the pushEntries and listEntries operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// PushEntries implements api.StrictServerInterface.
func (h *Handler) PushEntries(ctx context.Context, request api.PushEntriesRequestObject) (api.PushEntriesResponseObject, error) {
	results, err := h.service.PushEntries(ctx, auth.GetPrincipal(ctx), *request.Body)
	if err != nil {
		return nil, err
	}
	return api.PushEntries200JSONResponse{Results: results}, nil
}

// ListEntries implements api.StrictServerInterface.
func (h *Handler) ListEntries(ctx context.Context, request api.ListEntriesRequestObject) (api.ListEntriesResponseObject, error) {
	page, err := h.service.ListEntries(ctx, auth.GetPrincipal(ctx), request.Params)
	if err != nil {
		return nil, err
	}
	return api.ListEntries200JSONResponse(page), nil
}
