package codes

import (
	"tenths/server/api"
	"tenths/server/internal/rules"
)

// BuildLabels returns the display text of codes.
func BuildLabels(codes rules.Codes) api.CodeLabels {
	var labels api.CodeLabels
	if codes.Client != nil {
		labels.ClientNumber, labels.ClientName = &codes.Client.Number, &codes.Client.Name
	}
	if codes.Matter != nil {
		labels.MatterNumber, labels.MatterName = &codes.Matter.Number, &codes.Matter.Name
	}
	if codes.Task != nil {
		labels.TaskCode, labels.TaskLabel = &codes.Task.Code, &codes.Task.Label
	}
	if codes.ActivityCode != nil {
		labels.ActivityCode, labels.ActivityLabel = &codes.ActivityCode.Code, &codes.ActivityCode.Label
	}
	if codes.ExpenseCode != nil {
		labels.ExpenseCode, labels.ExpenseLabel = &codes.ExpenseCode.Code, &codes.ExpenseCode.Label
	}
	return labels
}
