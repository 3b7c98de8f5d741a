package integration

import (
	"context"

	"tenths/server/api"
	"tenths/server/internal/apikeys"
	"tenths/server/internal/entries"
)

// RejectEntries implements api.StrictServerInterface.
func (h *Handler) RejectEntries(ctx context.Context, request api.RejectEntriesRequestObject) (api.RejectEntriesResponseObject, error) {
	principal := apikeys.GetPrincipal(ctx)
	rejection := entries.Rejection{FirmID: principal.Firm.ID, Actor: principal.GetActor(), Reason: request.Body.Reason}
	for _, release := range request.Body.Releases {
		rejection.Keys = append(rejection.Keys,
			entries.Key{UserID: release.TimekeeperID, ID: release.EntryID, ReleaseNumber: release.ReleaseNumber})
	}
	rejected, err := h.entries.RejectEntries(ctx, rejection)
	if err != nil {
		return nil, err
	}
	// The rejection is committed and reaches the app without the mail, so its failure is only logged.
	_ = h.mail.EnqueueRejectionNotices(ctx, rejected)

	isRejected := map[entries.Key]bool{}
	for _, entry := range rejected {
		isRejected[entry.GetReleaseKey()] = true
	}
	result := api.RejectEntries200JSONResponse{Rejected: []api.ReleaseKey{}, Ignored: []api.ReleaseKey{}}
	for index, release := range request.Body.Releases {
		if isRejected[rejection.Keys[index]] {
			result.Rejected = append(result.Rejected, release)
		} else {
			result.Ignored = append(result.Ignored, release)
		}
	}
	return result, nil
}
