package exports

import (
	"fmt"
	"slices"
	"strconv"
	"strings"
	"time"
)

type cellType int

const (
	textCell cellType = iota
	numberCell
	dateCell
)

// column is one column of an export file.
type column struct {
	header   string
	cellType cellType
	// getValue returns nil for an empty cell.
	getValue func(row *Row) *string
}

var standardColumns = []column{
	{"Row Type", textCell, func(r *Row) *string { return &r.RowType }},
	{"Kind", textCell, func(r *Row) *string { return new(string(r.Kind)) }},
	{"Date", dateCell, func(r *Row) *string { return new(r.WorkDate.Format(time.DateOnly)) }},
	{"Timekeeper", textCell, func(r *Row) *string { return &r.TimekeeperName }},
	{"Timekeeper Email", textCell, func(r *Row) *string { return &r.TimekeeperEmail }},
	{"Client Number", textCell, func(r *Row) *string { return &r.ClientNumber }},
	{"Client Name", textCell, func(r *Row) *string { return &r.ClientName }},
	{"Matter Number", textCell, func(r *Row) *string { return &r.MatterNumber }},
	{"Matter Name", textCell, func(r *Row) *string { return &r.MatterName }},
	{"Task Code", textCell, func(r *Row) *string { return r.TaskCode }},
	{"Task Label", textCell, func(r *Row) *string { return r.TaskLabel }},
	{"Activity Code", textCell, func(r *Row) *string { return r.ActivityCode }},
	{"Activity Label", textCell, func(r *Row) *string { return r.ActivityLabel }},
	{"Hours", numberCell, (*Row).FormatHours},
	{"Minutes", numberCell, func(r *Row) *string { return formatInteger(r.Minutes) }},
	{"Billable", textCell, func(r *Row) *string { return formatBoolean(r.IsBillable) }},
	{"Narrative", textCell, func(r *Row) *string { return &r.Narrative }},
	{"Expense Code", textCell, func(r *Row) *string { return r.ExpenseCode }},
	{"Expense Label", textCell, func(r *Row) *string { return r.ExpenseLabel }},
	{"Quantity", numberCell, func(r *Row) *string { return r.Quantity }},
	{"Unit Rate", numberCell, func(r *Row) *string { return r.UnitRate }},
	{"Amount", numberCell, func(r *Row) *string { return r.Amount }},
	{"Currency", textCell, func(r *Row) *string { return r.Currency }},
	{"Reject Reason", textCell, func(r *Row) *string { return r.RejectReason }},
	{"Released At", textCell, func(r *Row) *string { return new(r.ReleasedAt.UTC().Format(time.RFC3339)) }},
	{"Timekeeper ID", textCell, func(r *Row) *string { return new(r.UserID.String()) }},
	{"Entry ID", textCell, func(r *Row) *string { return new(r.EntryID.String()) }},
	{"Release Number", numberCell, func(r *Row) *string { return formatInteger(&r.ReleaseNumber) }},
}

// listColumns returns the columns of batch's files. User-defined fields are last, so that every
// other column has the same index in every batch.
func listColumns(batch Batch) []column {
	columns := slices.Concat(standardColumns, []column{
		{"Batch Number", numberCell, func(*Row) *string { return formatInteger(&batch.Number) }},
	})
	for _, field := range batch.UDFColumns {
		header := field.Label
		if slices.ContainsFunc(columns, func(other column) bool { return strings.EqualFold(other.header, header) }) {
			header = fmt.Sprintf("%s (%s)", field.Label, field.Key)
		}
		columns = append(columns, column{header, textCell, func(r *Row) *string { return new(r.UDF[field.Key]) }})
	}
	return columns
}

func formatInteger(value *int) *string {
	if value == nil {
		return nil
	}
	return new(strconv.Itoa(*value))
}

func formatBoolean(value bool) *string {
	if value {
		return new("Yes")
	}
	return new("No")
}
