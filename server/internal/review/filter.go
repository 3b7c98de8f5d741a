package review

import (
	"context"
	"database/sql"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"tenths/server/internal/exports"
	"tenths/server/internal/listing"
)

// Dimension is a property by which entries are filtered and grouped.
type Dimension string

// The dimensions.
const (
	DimensionDate       Dimension = "date"
	DimensionTimekeeper Dimension = "timekeeper"
	DimensionClient     Dimension = "client"
	DimensionMatter     Dimension = "matter"
)

// Subset names a part of the released entries. Any other value selects all of them.
type Subset string

// The subsets.
const (
	SubsetUnexported Subset = "unexported"
	SubsetExported   Subset = "exported"
	SubsetWarnings   Subset = "warnings"
	SubsetTime       Subset = "time"
	SubsetExpenses   Subset = "expenses"
)

var conditionsBySubset = map[Subset]string{
	SubsetUnexported: exports.UnexportedCondition,
	SubsetExported:   "export_batch_number IS NOT NULL",
	SubsetWarnings:   "release_warnings <> '[]'",
	SubsetTime:       "kind = 'time'",
	SubsetExpenses:   "kind = 'expense'",
}

// reference is a column of entries, and a query for the rows that it refers to.
type reference struct {
	column string
	// targetQuery selects firm_id, id, a unique key, and name.
	targetQuery string
}

var referencesByDimension = map[Dimension]reference{
	DimensionTimekeeper: {"user_id", "SELECT firm_id, id, email AS key, name FROM users"},
	DimensionClient:     {"client_id", "SELECT firm_id, id, number AS key, name FROM clients"},
	DimensionMatter: {"matter_id", `
		SELECT matters.firm_id, matters.id, clients.number || '-' || matters.number AS key, matters.name
		FROM matters JOIN clients ON (clients.firm_id, clients.id) = (matters.firm_id, matters.client_id)`},
}

// Filter selects released entries of one firm. Other zero fields do not restrict the result.
type Filter struct {
	FirmID   string
	From, To *time.Time
	Subset   Subset
	// SearchByDimension holds a whole email or number, or else words of a name, email or number.
	SearchByDimension map[Dimension]string
}

// SelectEntries resolves filter, so that its totals and its rows share one search of the code lists.
func (s *Service) SelectEntries(ctx context.Context, filter Filter) (Selection, error) {
	db := s.db.WithContext(ctx)
	query := db.Table("entries").Where("firm_id = ? AND status = 'released'", filter.FirmID)
	if filter.From != nil {
		query = query.Where("work_date >= ?", filter.From)
	}
	if filter.To != nil {
		query = query.Where("work_date <= ?", filter.To)
	}
	if condition, isKnown := conditionsBySubset[filter.Subset]; isKnown {
		query = query.Where(clause.NamedExpr{SQL: condition, Vars: []any{sql.Named("firmID", filter.FirmID)}})
	}
	for dimension, reference := range referencesByDimension {
		if search := filter.SearchByDimension[dimension]; search != "" {
			condition, err := reference.buildCondition(db, filter.FirmID, search)
			if err != nil {
				return Selection{}, fmt.Errorf("search %s of firm %s: %w", dimension, filter.FirmID, err)
			}
			query = query.Where(condition)
		}
	}
	return Selection{db: db, firmID: filter.FirmID, entries: query.Session(&gorm.Session{})}, nil
}

// buildCondition prefers a whole key, so that the totals of client 102 do not include client 1020.
func (r reference) buildCondition(db *gorm.DB, firmID, search string) (*gorm.DB, error) {
	targets := db.Table("("+r.targetQuery+") targets").Select("id").Where("firm_id = ?", firmID).Session(&gorm.Session{})
	// The identical key is tried first, because two codes can differ only in letter case.
	for _, keyCondition := range []string{"key = ?", "fold_text(key) = fold_text(?)"} {
		var ids []string
		if err := targets.Where(keyCondition, search).Scan(&ids).Error; err != nil {
			return nil, err
		}
		if len(ids) > 0 {
			return db.Where(r.column+" IN ?", ids), nil
		}
	}
	return db.Where(r.column+" IN (?)", targets.Scopes(listing.Query{Search: search}.MatchText("key || ' ' || name"))), nil
}
