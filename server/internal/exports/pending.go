package exports

import (
	"context"
	"fmt"

	"github.com/shopspring/decimal"
)

// Pending sums what the firm's next batch would hold.
type Pending struct {
	// EntryCount, Minutes and Amount sum the unexported releases.
	EntryCount      int
	Minutes         int
	Amount          decimal.Decimal
	ReversalCount   int
	ReversedMinutes int
	// A reversal keeps the currency in which its expense was exported.
	ReversedAmountByCurrency map[string]decimal.Decimal `gorm:"serializer:json"`
}

const unexportedPredicate = "firm_id = @firmID AND status = 'released' AND export_batch_number IS NULL"

// UnexportedCondition selects the released entries of @firmID that are in no batch. The date range
// excludes nothing. Without it the planner assumes that these rows are spread over the whole table,
// and scans the firm's history instead of the partial index.
const UnexportedCondition = unexportedPredicate + `
	AND work_date BETWEEN (SELECT min(work_date) FROM entries WHERE ` + unexportedPredicate + `)
		AND (SELECT max(work_date) FROM entries WHERE ` + unexportedPredicate + `)`

const sumPendingQuery = `
	WITH reversed AS (
		SELECT minutes, amount, currency
		FROM pending_reversals JOIN export_rows USING (firm_id, user_id, entry_id, release_number)
		WHERE firm_id = @firmID
	)
	SELECT * FROM (
		SELECT count(*) AS entry_count, coalesce(sum(duration_minutes), 0) AS minutes, coalesce(sum(amount), 0) AS amount
		FROM entries WHERE ` + UnexportedCondition + `
	) releases, (
		SELECT count(*) AS reversal_count, coalesce(sum(minutes), 0) AS reversed_minutes FROM reversed
	) reversals, (
		SELECT json_object_agg(currency, amount) AS reversed_amount_by_currency
		FROM (SELECT currency, sum(amount) AS amount FROM reversed WHERE currency IS NOT NULL GROUP BY currency) totals
	) reversed_amounts`

// HasRows reports whether a batch can be created.
func (p Pending) HasRows() bool {
	return p.EntryCount+p.ReversalCount > 0
}

// SumPending returns the firm's unexported releases and pending reversals.
func (s *Service) SumPending(ctx context.Context, firmID string) (Pending, error) {
	var pending Pending
	if err := s.db.WithContext(ctx).Raw(sumPendingQuery, map[string]any{"firmID": firmID}).Scan(&pending).Error; err != nil {
		return Pending{}, fmt.Errorf("sum pending export rows of firm %s: %w", firmID, err)
	}
	return pending, nil
}
