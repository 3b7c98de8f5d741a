// Package codes stores a firm's clients, matters, tasks, activity codes and expense codes, and
// serves their changes to phones. Codes are closed, never deleted.
package codes

import (
	"github.com/google/uuid"
	"github.com/shopspring/decimal"

	"tenths/server/api"
	"tenths/server/internal/cursor"
)

// Record holds the columns of every code table. The database and Writer set them.
// The json tags in this file are column names, because LoadLookup reads rows as JSON.
type Record struct {
	ID      string `gorm:"->"`
	FirmID  string `json:"firm_id"`
	Version int64
}

// Client is a row of clients, unique by Number.
type Client struct {
	Record
	Number     string
	Name       string
	IsOpen     bool                  `json:"is_open"`
	Guidelines *api.ClientGuidelines `gorm:"serializer:json"`
}

// Matter is a row of matters, unique by ClientID and Number.
type Matter struct {
	Record
	ClientID       string `json:"client_id"`
	Number         string
	Name           string
	IsOpen         bool     `json:"is_open"`
	IsBillable     bool     `json:"is_billable"`
	AllowedTaskIDs []string `json:"allowed_task_ids" gorm:"serializer:json"`
}

// Task is a row of tasks, unique by Code.
type Task struct {
	Record
	Code   string
	Label  string
	IsOpen bool `json:"is_open"`
}

// ActivityCode is a row of activity_codes, unique by Code.
type ActivityCode Task

// ExpenseCode is a row of expense_codes, unique by Code.
type ExpenseCode struct {
	Record
	Code             string
	Label            string
	IsOpen           bool             `json:"is_open"`
	UnitRate         *decimal.Decimal `json:"unit_rate"`
	RequiresQuantity bool             `json:"requires_quantity"`
}

// model is a row of any code table, whose API form is APICode.
type model[APICode any] interface {
	getPosition() cursor.Position
	toAPI() APICode
}

func (r Record) getPosition() cursor.Position {
	return cursor.Position{Version: r.Version, ID: uuid.MustParse(r.ID)}
}

func (c Client) toAPI() api.Client {
	return api.Client{ID: c.ID, Number: c.Number, Name: c.Name, Open: c.IsOpen, Guidelines: c.Guidelines}
}

func (m Matter) toAPI() api.Matter {
	return api.Matter{
		ID:             m.ID,
		ClientID:       m.ClientID,
		Number:         m.Number,
		Name:           m.Name,
		Open:           m.IsOpen,
		Billable:       m.IsBillable,
		AllowedTaskIDs: m.AllowedTaskIDs,
	}
}

func (t Task) toAPI() api.Task {
	return api.Task{ID: t.ID, Code: t.Code, Label: t.Label, Open: t.IsOpen}
}

func (a ActivityCode) toAPI() api.ActivityCode {
	return api.ActivityCode(Task(a).toAPI())
}

func (e ExpenseCode) toAPI() api.ExpenseCode {
	code := api.ExpenseCode{ID: e.ID, Code: e.Code, Label: e.Label, Open: e.IsOpen, RequiresQuantity: e.RequiresQuantity}
	if e.UnitRate != nil {
		code.UnitRate = new(e.UnitRate.String())
	}
	return code
}
