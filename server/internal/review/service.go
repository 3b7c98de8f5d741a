// Package review reads a firm's released entries for its administrators. It never reads a draft.
package review

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/shopspring/decimal"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/listing"
	"tenths/server/internal/rules"
)

// Service reads released entries.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// Selection is the set of entries that match a Filter.
type Selection struct {
	db      *gorm.DB
	firmID  string
	entries *gorm.DB
}

// Row is a released entry with its labels. A field that it lacks is zero.
type Row struct {
	UserID            uuid.UUID
	ID                uuid.UUID
	ReleaseCount      int
	Kind              rules.Kind
	WorkDate          time.Time
	TimekeeperName    string
	IsUserActive      bool
	ClientName        string
	FullMatterNumber  string
	MatterName        string
	CodeLabels        []string `gorm:"serializer:json"`
	Narrative         string
	UDF               map[string]string `gorm:"serializer:json"`
	DurationMinutes   int
	IsBillable        bool
	Quantity          string
	UnitRate          string
	Amount            decimal.NullDecimal
	BatchCurrency     string
	ReceiptIDs        []uuid.UUID       `gorm:"serializer:json"`
	ReleaseWarnings   []api.WarningType `gorm:"serializer:json"`
	ExportBatchNumber int
}

const rowOrder = "work_date DESC, released_at DESC, user_id, id"

// The page is selected before the joins, so that they read only its rows.
const listRowsQuery = `
	SELECT e.*, users.name AS timekeeper_name, users.active AS is_user_active,
		clients.name AS client_name, matters.name AS matter_name,
		clients.number || '-' || matters.number AS full_matter_number, export_batches.currency AS batch_currency,
		to_jsonb(array_remove(ARRAY[
			tasks.code || ' ' || tasks.label,
			activity_codes.code || ' ' || activity_codes.label,
			expense_codes.code || ' ' || expense_codes.label
		], NULL)) AS code_labels
	FROM (?) e
	JOIN users ON users.id = e.user_id
	JOIN clients ON (clients.firm_id, clients.id) = (e.firm_id, e.client_id)
	JOIN matters ON (matters.firm_id, matters.id) = (e.firm_id, e.matter_id)
	LEFT JOIN tasks ON (tasks.firm_id, tasks.id) = (e.firm_id, e.task_id)
	LEFT JOIN activity_codes ON (activity_codes.firm_id, activity_codes.id) = (e.firm_id, e.activity_code_id)
	LEFT JOIN expense_codes ON (expense_codes.firm_id, expense_codes.id) = (e.firm_id, e.expense_code_id)
	LEFT JOIN export_batches ON (export_batches.firm_id, export_batches.number) = (e.firm_id, e.export_batch_number)
	ORDER BY ` + rowOrder

// ListRows returns one page of the selection, latest work date first.
func (s Selection) ListRows(query listing.Query) ([]Row, error) {
	var rows []Row
	if err := s.db.Raw(listRowsQuery, s.entries.Order(rowOrder).Scopes(query.SelectPage)).Find(&rows).Error; err != nil {
		return nil, fmt.Errorf("list released entries of firm %s: %w", s.firmID, err)
	}
	return rows, nil
}
