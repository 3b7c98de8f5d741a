package integration

import (
	"context"
	"errors"

	"tenths/server/api"
	"tenths/server/internal/apikeys"
	"tenths/server/internal/exports"
	"tenths/server/internal/rules"
)

// CreateExportBatch implements api.StrictServerInterface.
func (h *Handler) CreateExportBatch(
	ctx context.Context, request api.CreateExportBatchRequestObject,
) (api.CreateExportBatchResponseObject, error) {
	principal := apikeys.GetPrincipal(ctx)
	actor := principal.GetActor()
	batchRequest := exports.BatchRequest{Firm: principal.Firm, Actor: actor, CreatedBy: actor.Label}
	if request.Params.ThroughDate != nil {
		batchRequest.ThroughDate = &request.Params.ThroughDate.Time
	}
	batch, err := h.exports.CreateBatch(ctx, batchRequest)
	if errors.Is(err, exports.ErrNothingToExport) {
		return api.CreateExportBatch204Response{}, nil
	}
	if err != nil {
		return nil, err
	}
	return api.CreateExportBatch201JSONResponse(convertBatch(batch)), nil
}

// ListExportBatches implements api.StrictServerInterface.
func (h *Handler) ListExportBatches(
	ctx context.Context, request api.ListExportBatchesRequestObject,
) (api.ListExportBatchesResponseObject, error) {
	limit := *request.Params.Limit
	batches, err := h.exports.ListBatchesAfter(ctx, apikeys.GetPrincipal(ctx).Firm.ID, *request.Params.After, limit+1)
	if err != nil {
		return nil, err
	}
	page := api.ListExportBatches200JSONResponse{Batches: []api.ExportBatch{}, HasMore: len(batches) > limit}
	for _, batch := range batches[:min(len(batches), limit)] {
		page.Batches = append(page.Batches, convertBatch(batch))
	}
	return page, nil
}

func convertBatch(batch exports.Batch) api.ExportBatch {
	amountByCurrency := map[string]string{}
	for currency, amount := range batch.SumAmountsByCurrency() {
		amountByCurrency[currency] = amount.StringFixed(2)
	}
	return api.ExportBatch{
		Number:           batch.Number,
		CreatedAt:        batch.CreatedAt.UTC(),
		CreatedBy:        batch.CreatedBy,
		EntryCount:       batch.EntryCount,
		ReversalCount:    batch.ReversalCount,
		Minutes:          batch.Minutes,
		Hours:            rules.FormatHours(batch.Minutes),
		Amount:           batch.Amount.StringFixed(2),
		Currency:         batch.Currency,
		AmountByCurrency: &amountByCurrency,
	}
}
