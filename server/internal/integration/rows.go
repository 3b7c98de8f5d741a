package integration

import (
	"context"
	"time"

	"tenths/server/api"
	"tenths/server/internal/apikeys"
	"tenths/server/internal/exports"
)

// ListExportRows implements api.StrictServerInterface.
func (h *Handler) ListExportRows(ctx context.Context, request api.ListExportRowsRequestObject) (api.ListExportRowsResponseObject, error) {
	principal := apikeys.GetPrincipal(ctx)
	batch, err := h.exports.GetBatch(ctx, principal.Firm.ID, request.Number)
	if err != nil {
		return nil, err
	}
	afterLineNumber := *request.Params.After
	// One pass through the pages is one event in the audit log.
	if afterLineNumber == 0 {
		if err := h.exports.RecordDownload(ctx, batch, "", principal.GetActor()); err != nil {
			return nil, err
		}
	}
	rows, err := h.exports.ListRows(ctx, batch, afterLineNumber, *request.Params.Limit)
	if err != nil {
		return nil, err
	}
	page := api.ListExportRows200JSONResponse{
		Rows:    make([]api.ExportRow, len(rows)),
		HasMore: afterLineNumber+len(rows) < batch.CountRows(),
	}
	for index, row := range rows {
		page.Rows[index] = convertExportRow(row)
	}
	return page, nil
}

func convertExportRow(row exports.Row) api.ExportRow {
	return api.ExportRow{
		LineNumber:      row.LineNumber,
		RowType:         api.ExportRowRowType(row.RowType),
		TimekeeperID:    row.UserID,
		EntryID:         row.EntryID,
		ReleaseNumber:   row.ReleaseNumber,
		ReleasedAt:      row.ReleasedAt.UTC(),
		Kind:            api.ExportRowKind(row.Kind),
		Date:            row.WorkDate.Format(time.DateOnly),
		TimekeeperName:  row.TimekeeperName,
		TimekeeperEmail: row.TimekeeperEmail,
		ClientNumber:    row.ClientNumber,
		ClientName:      row.ClientName,
		MatterNumber:    row.MatterNumber,
		MatterName:      row.MatterName,
		TaskCode:        row.TaskCode,
		TaskLabel:       row.TaskLabel,
		ActivityCode:    row.ActivityCode,
		ActivityLabel:   row.ActivityLabel,
		ExpenseCode:     row.ExpenseCode,
		ExpenseLabel:    row.ExpenseLabel,
		Billable:        row.IsBillable,
		Narrative:       row.Narrative,
		UDF:             row.UDF,
		Minutes:         row.Minutes,
		Hours:           row.FormatHours(),
		Quantity:        row.Quantity,
		UnitRate:        row.UnitRate,
		Amount:          row.Amount,
		Currency:        row.Currency,
		RejectReason:    row.RejectReason,
	}
}
