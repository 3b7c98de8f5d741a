package codes

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/listing"
)

// The first clause reads stored fold_text values, and lets PostgreSQL filter the matters before it
// joins their clients. The second checks a word such as 10234-0017, which can span the two.
const matterSearchCondition = `(stored.search_text LIKE fold_text(@segment) OR client_id IN (
		SELECT id FROM clients WHERE firm_id = @firmID AND search_text LIKE fold_text(@segment)))
	AND (@word = @segment OR fold_text(clients.name || ' ' || clients.number) || '-' || stored.search_text LIKE fold_text(@word))`

// Item is a code as the console shows it.
type Item struct {
	Code
	// ClientNumber, ClientName and IsClientOpen are set for a matter.
	ClientNumber, ClientName string
	IsClientOpen             bool
	// Guidelines is set for a client that has them.
	Guidelines *api.ClientGuidelines `gorm:"serializer:json"`
}

// FormatNumber returns the number, which for a matter starts with its client's.
func (i Item) FormatNumber() string {
	return codeKey{i.ClientNumber, i.Number}.String()
}

// ItemFilter selects one page of a firm's codes of one type.
type ItemFilter struct {
	listing.Query
	FirmID string
	Type   Type
	// ClientID, unless nil, selects one client's matters.
	ClientID *uuid.UUID
	// IsOpen, unless nil, selects the open or the closed codes.
	IsOpen *bool
}

func (f ItemFilter) buildSearchScope() func(*gorm.DB) *gorm.DB {
	if f.Type == TypeMatters {
		return f.MatchSearch(matterSearchCondition, sql.Named("firmID", f.FirmID))
	}
	table := tableByType[f.Type]
	return f.MatchText(table.numberColumn + " || ' ' || " + table.nameColumn)
}

// ItemCounts counts the codes that match an ItemFilter, whatever its IsOpen.
type ItemCounts struct {
	TotalCount, OpenCount, ClosedCount int
}

// SelectCount returns the count of the codes that an ItemFilter with this IsOpen selects.
func (c ItemCounts) SelectCount(isOpen *bool) int {
	switch {
	case isOpen == nil:
		return c.TotalCount
	case *isOpen:
		return c.OpenCount
	}
	return c.ClosedCount
}

// itemQuery reads one type of code as Item rows.
type itemQuery struct {
	rows           *gorm.DB
	columns, order string
}

func newItemQuery(db *gorm.DB, firmID string, codeType Type) itemQuery {
	table := tableByType[codeType]
	query := itemQuery{
		rows:    table.selectRows(db, firmID),
		columns: strings.Join(table.listColumns(), ", "),
		order:   table.numberColumn,
	}
	switch codeType {
	case TypeClients:
		query.columns += ", guidelines"
	case TypeMatters:
		query.rows = query.rows.Joins("JOIN clients ON clients.firm_id = stored.firm_id AND clients.id = client_id")
		query.columns += ", clients.number AS client_number, clients.name AS client_name, clients.is_open AS is_client_open"
		query.order = "clients.number, " + query.order
	}
	return query
}

// ListItems returns one page of codes, ordered by number.
func ListItems(ctx context.Context, db *gorm.DB, filter ItemFilter) (items []Item, counts ItemCounts, err error) {
	query := newItemQuery(db.WithContext(ctx), filter.FirmID, filter.Type)
	rows := query.rows.Scopes(filter.buildSearchScope())
	if filter.ClientID != nil {
		rows = rows.Where("client_id = ?", filter.ClientID)
	}
	countErr := rows.Session(&gorm.Session{}).Select(`count(*) AS total_count,
		count(*) FILTER (WHERE stored.is_open) AS open_count,
		count(*) FILTER (WHERE NOT stored.is_open) AS closed_count`).Scan(&counts).Error
	if filter.IsOpen != nil {
		rows = rows.Where("stored.is_open = ?", *filter.IsOpen)
	}
	pageErr := rows.Select(query.columns).Order(query.order).Scopes(filter.SelectPage).Find(&items).Error
	if err := errors.Join(countErr, pageErr); err != nil {
		return nil, ItemCounts{}, fmt.Errorf("list %s of firm %s: %w", filter.Type, filter.FirmID, err)
	}
	return items, counts, nil
}

// ListAllItems returns a whole short list, such as the firm's tasks, ordered by number.
func ListAllItems(ctx context.Context, db *gorm.DB, firmID string, codeType Type) ([]Item, error) {
	var items []Item
	query := newItemQuery(db.WithContext(ctx), firmID, codeType)
	if err := query.rows.Select(query.columns).Order(query.order).Find(&items).Error; err != nil {
		return nil, fmt.Errorf("list all %s of firm %s: %w", codeType, firmID, err)
	}
	return items, nil
}

// GetItem returns the firm's code with id.
func GetItem(ctx context.Context, db *gorm.DB, firmID string, codeType Type, id uuid.UUID) (Item, error) {
	var item Item
	query := newItemQuery(db.WithContext(ctx), firmID, codeType)
	err := query.rows.Select(query.columns).Where("stored.id = ?", id).Take(&item).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Item{}, apperror.New(api.ErrorReasonNotFound, "the firm has no such %s", codeType.GetNouns().Singular)
	}
	if err != nil {
		return Item{}, fmt.Errorf("load code %s: %w", id, err)
	}
	return item, nil
}
