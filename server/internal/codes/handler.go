package codes

import (
	"context"

	"tenths/server/api"
	"tenths/server/internal/auth"
)

const defaultPageSize = 2000

// Handler implements the listCodes operation.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// ListCodes implements api.StrictServerInterface.
func (h *Handler) ListCodes(ctx context.Context, request api.ListCodesRequestObject) (api.ListCodesResponseObject, error) {
	limit := defaultPageSize
	if request.Params.Limit != nil {
		limit = *request.Params.Limit
	}
	page, err := h.service.ListCodes(ctx, auth.GetPrincipal(ctx).Firm, request.Params.UpdatedSince, limit)
	if err != nil {
		return nil, err
	}
	return api.ListCodes200JSONResponse(page), nil
}
