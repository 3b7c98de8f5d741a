package imports

import (
	"slices"
	"strings"
	"unicode"

	"tenths/server/internal/codes"
)

// Mapping holds the zero-based column index of each field that a file supplies.
type Mapping map[codes.Field]int

// Column is a field that a file can supply.
type Column struct {
	Field codes.Field
	Title string
	// IsKey marks a column by which rows are matched, so that every file needs it.
	IsKey bool
	// synonyms holds normalised headers, best match first.
	synonyms []string
}

var columnsByType = map[codes.Type][]Column{
	codes.TypeClients: {
		{codes.FieldNumber, "Client Number", true, listNumberSynonyms("client", "customer", "")},
		{codes.FieldName, "Client Name", false, listNameSynonyms("client", "customer", "company", "")},
		newStatusColumn("client"),
	},
	codes.TypeMatters: {
		{codes.FieldClientNumber, "Client Number", true, listNumberSynonyms("client", "customer")},
		{codes.FieldClientName, "Client Name", false, listNameSynonyms("client", "customer")},
		{codes.FieldNumber, "Matter Number", true, listNumberSynonyms("matter", "case", "file", "")},
		{codes.FieldName, "Matter Name", false, listNameSynonyms("matter", "case", "")},
		newStatusColumn("matter"),
		{codes.FieldBillable, "Billable", false, strings.Fields("billable isbillable chargeable")},
		{codes.FieldAllowedTaskCodes, "Allowed Tasks", false, strings.Fields("allowedtasks allowedtaskcodes taskcodes tasks")},
	},
	codes.TypeTasks:         listCodeColumns("task"),
	codes.TypeActivityCodes: listCodeColumns("activity"),
	codes.TypeExpenseCodes: append(listCodeColumns("expense"),
		Column{codes.FieldUnitRate, "Unit Rate", false, strings.Fields("unitrate rate defaultrate unitprice price unitcost cost")},
		Column{codes.FieldRequiresQuantity, "Requires Quantity", false,
			strings.Fields("requiresquantity requiresqty quantityrequired chargedbyquantity perunit")},
	),
}

// ListColumns returns the columns of a file of codeType.
func ListColumns(codeType codes.Type) []Column {
	return columnsByType[codeType]
}

func listCodeColumns(subject string) []Column {
	return []Column{
		{codes.FieldNumber, "Code", true, listNumberSynonyms(subject, "utbms", "")},
		{codes.FieldName, "Description", false, listNameSynonyms(subject, "")},
		newStatusColumn(subject),
	}
}

func newStatusColumn(subject string) Column {
	return Column{codes.FieldOpen, "Status", false, strings.Fields(subject + "status status open isopen active isactive openclosed")}
}

func listNumberSynonyms(subjects ...string) []string {
	return combineWords(subjects, "number", "no", "num", "nr", "code", "ref", "reference", "id")
}

func listNameSynonyms(subjects ...string) []string {
	return combineWords(subjects, "name", "label", "title", "description", "desc")
}

// combineWords ranks by suffix first, so that a "Number" column is preferred to a database's "Client ID".
// A bare subject ranks last, because a "Client" column can hold either numbers or names.
func combineWords(subjects []string, suffixes ...string) []string {
	var words []string
	for _, suffix := range append(suffixes, "") {
		for _, subject := range subjects {
			words = append(words, subject+suffix)
		}
	}
	return words
}

func matchHeader(columns []Column, header []string) Mapping {
	names := make([]string, len(header))
	for index, cell := range header {
		names[index] = normalizeHeader(cell)
	}
	mapping := matchNames(columns, names)
	if !mapping.hasField(codes.FieldClientNumber) {
		return mapping
	}
	// In "Client No, Name, Status, Matter No, Description", Name and Status describe the client.
	for index := mapping[codes.FieldClientNumber]; index < mapping[codes.FieldNumber]; index++ {
		if names[index] == "name" || names[index] == "status" {
			names[index] = "client" + names[index]
		}
	}
	return matchNames(columns, names)
}

// matchNames maps each column to the normalised header with its best synonym. A header is used once.
func matchNames(columns []Column, names []string) Mapping {
	mapping, unusedNames := Mapping{}, slices.Clone(names)
	for _, column := range columns {
		for _, synonym := range column.synonyms {
			if index := slices.Index(unusedNames, synonym); index >= 0 && synonym != "" {
				mapping[column.Field], unusedNames[index] = index, ""
				break
			}
		}
	}
	return mapping
}

func isMatterNumberHeader(cell string) bool {
	return slices.Contains(listNumberSynonyms("matter"), normalizeHeader(cell))
}

// normalizeHeader reduces both "Matter #" and "MATTER_NUMBER (required)" to "matternumber".
func normalizeHeader(cell string) string {
	name, _, _ := strings.Cut(strings.ReplaceAll(cell, "#", "number"), "(")
	words := strings.FieldsFunc(name, func(character rune) bool { return !unicode.In(character, unicode.Letter, unicode.Digit) })
	return strings.ToLower(strings.Join(words, ""))
}
