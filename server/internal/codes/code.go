package codes

import (
	"fmt"
	"slices"

	"gorm.io/gorm"
)

const maxFilterValueCount = 5000

// Code holds the editable values of a code of any type. The fields of other types are zero.
type Code struct {
	ID               string
	ClientID         string
	Number           string
	Name             string
	AllowedTaskIDs   []string `gorm:"serializer:json"`
	UnitRate         string
	IsOpen           bool
	IsBillable       bool
	RequiresQuantity bool
}

// table describes how a code table, under the alias "stored", is read as Code rows.
type table struct {
	name, numberColumn, nameColumn string
	otherColumns                   []string
}

var tableByType = map[Type]table{
	TypeClients:       {"clients", "stored.number", "stored.name", nil},
	TypeMatters:       {"matters", "stored.number", "stored.name", []string{"client_id", "is_billable", "allowed_task_ids"}},
	TypeTasks:         {"tasks", "stored.code", "stored.label", nil},
	TypeActivityCodes: {"activity_codes", "stored.code", "stored.label", nil},
	TypeExpenseCodes: {"expense_codes", "stored.code", "stored.label",
		[]string{"coalesce(trim_scale(unit_rate)::text, '') AS unit_rate", "requires_quantity"}},
}

func (t table) selectRows(db *gorm.DB, firmID string) *gorm.DB {
	return db.Table(t.name+" AS stored").Where("stored.firm_id = ?", firmID)
}

func (t table) listColumns() []string {
	return append([]string{"stored.id", t.numberColumn + " AS number", t.nameColumn + " AS name", "stored.is_open"}, t.otherColumns...)
}

// loadCodes returns at least the firm's codes that have one of numbers, ignoring leading zeros and number formats.
func loadCodes(db *gorm.DB, firmID string, codeType Type, numbers []string) ([]*Code, error) {
	unpaddedNumbers := make([]string, 0, 2*len(numbers))
	for _, number := range numbers {
		unpaddedNumbers = append(unpaddedNumbers, trimLeadingZeros(number), trimLeadingZeros(removeNumberFormat(number)))
	}
	table := tableByType[codeType]
	query := table.selectRows(db, firmID).Select(table.listColumns())
	var codes []*Code
	if err := narrowQuery(query, "ltrim("+table.numberColumn+", '0')", unpaddedNumbers).Find(&codes).Error; err != nil {
		return nil, fmt.Errorf("load %s of firm %s: %w", codeType, firmID, err)
	}
	return codes, nil
}

// narrowQuery keeps the rows in which sqlExpression has one of values. For a long list it keeps all
// rows, which needs no parameter per value.
func narrowQuery(query *gorm.DB, sqlExpression string, values []string) *gorm.DB {
	distinctValues := slices.Compact(slices.Sorted(slices.Values(values)))
	if len(distinctValues) > maxFilterValueCount {
		return query
	}
	return query.Where(sqlExpression+" IN ?", distinctValues)
}
