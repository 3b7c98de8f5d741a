package review

import (
	"database/sql"
	"fmt"

	"github.com/shopspring/decimal"

	"tenths/server/internal/listing"
)

// earlierCurrencyCondition selects the expenses that were exported in a currency which @firmID no longer has.
const earlierCurrencyCondition = `(kind = 'expense' AND export_batch_number IS NOT NULL AND export_batch_number IN (
	SELECT number FROM export_batches JOIN firms ON firms.id = firm_id
	WHERE firm_id = @firmID AND export_batches.currency <> firms.currency
))`

const totalsColumns = `count(*) AS entry_count,
	coalesce(sum(duration_minutes), 0) AS minutes,
	coalesce(sum(duration_minutes) FILTER (WHERE is_billable), 0) AS billable_minutes,
	coalesce(sum(amount) FILTER (WHERE NOT ` + earlierCurrencyCondition + `), 0) AS amount,
	count(*) FILTER (WHERE ` + earlierCurrencyCondition + `) AS earlier_currency_count,
	count(*) FILTER (WHERE release_warnings <> '[]') AS warning_count`

const groupColumns = totalsColumns + ", count(*) OVER () AS group_count"

// Totals sums a set of released entries.
type Totals struct {
	EntryCount      int
	Minutes         int
	BillableMinutes int
	// Amount is in the firm's currency. EarlierCurrencyCount counts the expenses that it therefore omits.
	Amount               decimal.Decimal
	EarlierCurrencyCount int
	// WarningCount is the count of entries that were released with a warning.
	WarningCount int
}

// Group is the totals of one date, timekeeper, client or matter.
type Group struct {
	// Key is the value of the filter that selects the group's entries.
	Key  string
	Name string
	Totals
	// GroupCount is the count of groups on all pages.
	GroupCount int
}

// SumEntries returns the totals of the whole selection.
func (s Selection) SumEntries() (Totals, error) {
	var totals Totals
	if err := s.entries.Select(totalsColumns, sql.Named("firmID", s.firmID)).Scan(&totals).Error; err != nil {
		return Totals{}, fmt.Errorf("sum released entries of firm %s: %w", s.firmID, err)
	}
	return totals, nil
}

// ListGroups returns one page of the selection's totals by dimension: dates with the latest first,
// and other groups with the most time first.
func (s Selection) ListGroups(dimension Dimension, query listing.Query) ([]Group, error) {
	page := s.entries.Scopes(query.SelectPage)
	firmID := sql.Named("firmID", s.firmID)
	if reference, isReference := referencesByDimension[dimension]; isReference {
		page = s.db.Raw(
			"SELECT * FROM (?) totals JOIN ("+reference.targetQuery+") targets USING (id) WHERE firm_id = ? ORDER BY minutes DESC, id",
			page.Select(reference.column+" AS id, "+groupColumns, firmID).Group(reference.column).Order("minutes DESC, id"), s.firmID)
	} else {
		page = page.Select("to_char(work_date, 'YYYY-MM-DD') AS key, to_char(work_date, 'Dy FMDD Mon YYYY') AS name, "+groupColumns, firmID).
			Group("work_date").Order("work_date DESC")
	}
	var groups []Group
	if err := page.Find(&groups).Error; err != nil {
		return nil, fmt.Errorf("sum released entries of firm %s by %s: %w", s.firmID, dimension, err)
	}
	return groups, nil
}
