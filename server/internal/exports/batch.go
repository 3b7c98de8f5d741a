// Package exports copies released entries to numbered batches for billing. Each release is in one
// batch only, and a batch never changes.
package exports

import (
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"tenths/server/internal/rules"
)

// Totals sums a set of rows. Minutes and Amount are net of reversals.
// Amount is a control total over all currencies; Batch.SumAmountsByCurrency returns the amounts to show.
type Totals struct {
	EntryCount    int
	ReversalCount int
	Minutes       int
	Amount        decimal.Decimal
}

// CountRows returns the count of entries and reversals.
func (t Totals) CountRows() int {
	return t.EntryCount + t.ReversalCount
}

// Batch is a row of export_batches.
type Batch struct {
	FirmID     string
	Number     int
	CreatedAt  time.Time
	CreatedBy  string
	Currency   string
	UDFColumns []UDFColumn `gorm:"column:udf_columns;serializer:json"`
	Totals
	// ForeignAmountByCurrency sums the reversals of expenses that were exported in an earlier currency.
	ForeignAmountByCurrency map[string]decimal.Decimal `gorm:"->;serializer:json"`
}

// SumAmountsByCurrency returns the net amount in the batch's currency, and in each other currency of its rows.
func (b Batch) SumAmountsByCurrency() map[string]decimal.Decimal {
	amountByCurrency := map[string]decimal.Decimal{b.Currency: b.Amount}
	for currency, amount := range b.ForeignAmountByCurrency {
		amountByCurrency[currency] = amount
		amountByCurrency[b.Currency] = amountByCurrency[b.Currency].Sub(amount)
	}
	return amountByCurrency
}

// TableName implements GORM's Tabler.
func (Batch) TableName() string {
	return "export_batches"
}

// UDFColumn is a user-defined field as it was named when its batch was created.
type UDFColumn struct {
	Key   string `json:"key"`
	Label string `json:"label"`
}

// Row is a row of export_rows: a copy of one release, or its reversal.
type Row struct {
	LineNumber      int
	RowType         string
	UserID          uuid.UUID
	EntryID         uuid.UUID
	ReleaseNumber   int
	ReleasedAt      time.Time
	Kind            rules.Kind
	WorkDate        time.Time
	TimekeeperName  string
	TimekeeperEmail string
	ClientNumber    string
	ClientName      string
	MatterNumber    string
	MatterName      string
	TaskCode        *string
	TaskLabel       *string
	ActivityCode    *string
	ActivityLabel   *string
	ExpenseCode     *string
	ExpenseLabel    *string
	IsBillable      bool
	Narrative       string
	UDF             map[string]string `gorm:"serializer:json"`
	Minutes         *int
	Quantity        *string
	UnitRate        *string
	Amount          *string
	Currency        *string
	RejectReason    *string
}

// TableName implements GORM's Tabler.
func (Row) TableName() string {
	return "export_rows"
}

// FormatHours returns Minutes as hours, or nil for an expense.
func (r Row) FormatHours() *string {
	if r.Minutes == nil {
		return nil
	}
	return new(rules.FormatHours(*r.Minutes))
}
