package codes

import "slices"

// Type names a code list, as in a URL or a command line.
type Type string

// The code lists.
const (
	TypeClients       Type = "clients"
	TypeMatters       Type = "matters"
	TypeTasks         Type = "tasks"
	TypeActivityCodes Type = "activity-codes"
	TypeExpenseCodes  Type = "expense-codes"
)

// Types lists every code list.
var Types = []Type{TypeClients, TypeMatters, TypeTasks, TypeActivityCodes, TypeExpenseCodes}

// Nouns are a firm's words for a code list, and for a code's Number and Name.
type Nouns struct {
	Singular, Plural, Number, Name string
}

var nounsByType = map[Type]Nouns{
	TypeClients:       {"client", "clients", "client number", "client name"},
	TypeMatters:       {"matter", "matters", "matter number", "matter name"},
	TypeTasks:         {"task", "tasks", "code", "description"},
	TypeActivityCodes: {"activity code", "activity codes", "code", "description"},
	TypeExpenseCodes:  {"expense code", "expense codes", "code", "description"},
}

// IsValid reports whether t is one of Types.
func (t Type) IsValid() bool {
	return slices.Contains(Types, t)
}

// GetNouns returns the words that messages use for t.
func (t Type) GetNouns() Nouns {
	return nounsByType[t]
}
