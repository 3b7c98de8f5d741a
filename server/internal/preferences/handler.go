package preferences

import (
	"context"

	"tenths/server/api"
	"tenths/server/internal/auth"
)

// Handler implements the updatePreferences operation.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler.
func NewHandler(service *Service) *Handler {
	return &Handler{service: service}
}

// UpdatePreferences implements api.StrictServerInterface.
func (h *Handler) UpdatePreferences(ctx context.Context, request api.UpdatePreferencesRequestObject) (api.UpdatePreferencesResponseObject, error) {
	preferences, err := h.service.UpdatePreferences(ctx, auth.GetPrincipal(ctx).User, *request.Body)
	if err != nil {
		return nil, err
	}
	return api.UpdatePreferences200JSONResponse(preferences), nil
}
