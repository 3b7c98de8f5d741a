package integration

import (
	"context"
	"strings"

	"tenths/server/api"
	"tenths/server/internal/apikeys"
	"tenths/server/internal/codes"
)

// UpsertClients implements api.StrictServerInterface.
func (h *Handler) UpsertClients(ctx context.Context, request api.UpsertClientsRequestObject) (api.UpsertClientsResponseObject, error) {
	result, err := upsertCodes(ctx, h.codeEditor, codes.TypeClients, *request.Body, convertClient)
	return api.UpsertClients200JSONResponse{UpsertedJSONResponse: result}, err
}

// UpsertMatters implements api.StrictServerInterface.
func (h *Handler) UpsertMatters(ctx context.Context, request api.UpsertMattersRequestObject) (api.UpsertMattersResponseObject, error) {
	result, err := upsertCodes(ctx, h.codeEditor, codes.TypeMatters, *request.Body, convertMatter)
	return api.UpsertMatters200JSONResponse{UpsertedJSONResponse: result}, err
}

// UpsertTasks implements api.StrictServerInterface.
func (h *Handler) UpsertTasks(ctx context.Context, request api.UpsertTasksRequestObject) (api.UpsertTasksResponseObject, error) {
	result, err := upsertCodes(ctx, h.codeEditor, codes.TypeTasks, *request.Body, convertLabelledCode)
	return api.UpsertTasks200JSONResponse{UpsertedJSONResponse: result}, err
}

// UpsertActivityCodes implements api.StrictServerInterface.
func (h *Handler) UpsertActivityCodes(
	ctx context.Context, request api.UpsertActivityCodesRequestObject,
) (api.UpsertActivityCodesResponseObject, error) {
	result, err := upsertCodes(ctx, h.codeEditor, codes.TypeActivityCodes, *request.Body, convertLabelledCode)
	return api.UpsertActivityCodes200JSONResponse{UpsertedJSONResponse: result}, err
}

// UpsertExpenseCodes implements api.StrictServerInterface.
func (h *Handler) UpsertExpenseCodes(
	ctx context.Context, request api.UpsertExpenseCodesRequestObject,
) (api.UpsertExpenseCodesResponseObject, error) {
	result, err := upsertCodes(ctx, h.codeEditor, codes.TypeExpenseCodes, *request.Body, convertExpenseCode)
	return api.UpsertExpenseCodes200JSONResponse{UpsertedJSONResponse: result}, err
}

func upsertCodes[Row any](
	ctx context.Context, editor *codes.Editor, codeType codes.Type, rows []Row, convertRow func(Row) codes.Input,
) (api.UpsertedJSONResponse, error) {
	inputs := make([]codes.Input, len(rows))
	for index, row := range rows {
		inputs[index] = trimInput(convertRow(row))
		inputs[index].RowNumber = index + 1
	}
	principal := apikeys.GetPrincipal(ctx)
	result, err := editor.UpsertCodes(ctx, codes.Batch{FirmID: principal.Firm.ID, Actor: principal.GetActor(), Type: codeType, Inputs: inputs})
	return api.UpsertedJSONResponse{
		CreatedCount:   result.CreatedCount,
		UpdatedCount:   result.UpdatedCount,
		UnchangedCount: result.UnchangedCount,
	}, err
}

// trimInput removes padding, which would make " 10234" a second client 10234.
func trimInput(input codes.Input) codes.Input {
	for _, text := range []*string{&input.Number, &input.Name, &input.ClientNumber, &input.ClientName} {
		*text = strings.TrimSpace(*text)
	}
	if input.AllowedTaskCodes != nil {
		for index, code := range *input.AllowedTaskCodes {
			(*input.AllowedTaskCodes)[index] = strings.TrimSpace(code)
		}
	}
	return input
}

func convertClient(client api.ClientUpsert) codes.Input {
	return codes.Input{Number: client.Number, Name: getText(client.Name), IsOpen: client.Open}
}

func convertMatter(matter api.MatterUpsert) codes.Input {
	return codes.Input{
		ClientNumber:     matter.ClientNumber,
		ClientName:       getText(matter.ClientName),
		Number:           matter.Number,
		Name:             getText(matter.Name),
		IsOpen:           matter.Open,
		IsBillable:       matter.Billable,
		AllowedTaskCodes: matter.AllowedTaskCodes,
	}
}

func convertLabelledCode(code api.LabelledCodeUpsert) codes.Input {
	return codes.Input{Number: code.Code, Name: getText(code.Label), IsOpen: code.Open}
}

func convertExpenseCode(code api.ExpenseCodeUpsert) codes.Input {
	return codes.Input{
		Number:           code.Code,
		Name:             getText(code.Label),
		IsOpen:           code.Open,
		UnitRate:         code.UnitRate,
		RequiresQuantity: code.RequiresQuantity,
	}
}

func getText(text *string) string {
	if text == nil {
		return ""
	}
	return *text
}
