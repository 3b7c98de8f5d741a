// Package settings validates and changes a firm's settings, and serves them to the app.
package settings

import (
	"context"

	"github.com/google/uuid"

	"tenths/server/api"
	"tenths/server/internal/auth"
	"tenths/server/internal/firms"
)

// PreferenceReader loads a user's preferences.
type PreferenceReader interface {
	GetPreferences(ctx context.Context, userID uuid.UUID) (api.Preferences, error)
}

// Handler serves the getSettings operation.
type Handler struct {
	preferences     PreferenceReader
	receiptsEnabled bool
}

// NewHandler returns a Handler. receiptsEnabled is whether the server has an object store.
func NewHandler(preferences PreferenceReader, receiptsEnabled bool) *Handler {
	return &Handler{preferences: preferences, receiptsEnabled: receiptsEnabled}
}

// GetSettings implements the getSettings operation.
func (h *Handler) GetSettings(ctx context.Context, _ api.GetSettingsRequestObject) (api.GetSettingsResponseObject, error) {
	principal := auth.GetPrincipal(ctx)
	preferences, err := h.preferences.GetPreferences(ctx, principal.User.ID)
	if err != nil {
		return nil, err
	}
	return api.GetSettings200JSONResponse{
		Firm:            convertFirm(principal.Firm),
		User:            principal.User.ToAPI(),
		Preferences:     preferences,
		SyncEpoch:       principal.Firm.SyncEpoch,
		ReceiptsEnabled: h.receiptsEnabled,
	}, nil
}

func convertFirm(firm firms.Firm) api.FirmSettings {
	settings := api.FirmSettings{
		FirmID:            firm.ID,
		FirmName:          firm.Name,
		LicenceActive:     firm.LicenceActive,
		RequireEncryption: firm.RequireEncryption,
		RequirePIN:        firm.RequirePIN,
		RoundingMinutes:   firm.RoundingMinutes,
		MinEntryHours:     firm.MinEntryHours.String(),
		MaxDayHours:       firm.MaxDayHours.String(),
		NarrativeRequired: firm.NarrativeRequired,
		UDFDefs:           firm.UDFDefs,
		Currency:          firm.Currency,
		TimeZone:          firm.TimeZone,
		WorkingDays:       firm.WorkingDays,
		DailyGoalMinutes:  firm.DailyGoalMinutes,
		UpdatedAt:         firm.UpdatedAt.UTC(),
	}
	if firm.LockDate != nil {
		settings.LockDate = new(FormatLockDate(firm))
	}
	return settings
}
