package codes

import (
	"context"

	"tenths/server/api"
	"tenths/server/internal/auth"
)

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
	page, err := h.service.ListCodes(ctx, auth.GetPrincipal(ctx).Firm, request.Params.UpdatedSince, *request.Params.Limit)
	if err != nil {
		return nil, err
	}
	return api.ListCodes200JSONResponse(page), nil
}
