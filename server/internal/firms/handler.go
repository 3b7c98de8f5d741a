package firms

import (
	"context"

	"gorm.io/gorm"

	"tenths/server/api"
)

// Handler serves the public firm lookup.
type Handler struct {
	db *gorm.DB
}

// NewHandler returns a Handler.
func NewHandler(db *gorm.DB) *Handler {
	return &Handler{db: db}
}

// GetFirm implements the getFirm operation.
func (h *Handler) GetFirm(ctx context.Context, request api.GetFirmRequestObject) (api.GetFirmResponseObject, error) {
	firm, err := GetFirm(ctx, h.db, request.ID)
	if err != nil {
		return nil, err
	}
	return api.GetFirm200JSONResponse{FirmID: firm.ID, FirmName: firm.Name, LicenceActive: firm.LicenceActive}, nil
}
