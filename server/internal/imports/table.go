package imports

import (
	"cmp"
	"fmt"
	"slices"
	"strings"

	"tenths/server/internal/codes"
)

// maxHeaderDepth is the count of non-empty rows among which the header is searched.
const maxHeaderDepth = 30

// table is a source and its header row.
type table struct {
	source
	header  row
	mapping Mapping
}

// findTable returns the first row that names the most columns, which selects the sheet or the
// delimiter as well. A tie selects the widest row, so that unknown headers can be mapped manually.
func findTable(sources []source, columns []Column) (table, error) {
	var best table
	var readError error
	for _, source := range sources {
		depth := 0
		for row, err := range source.rows {
			if depth++; err != nil || depth > maxHeaderDepth {
				readError = cmp.Or(readError, err)
				break
			}
			if isParameterRow(row.cells) {
				continue
			}
			if candidate := (table{source, row, matchHeader(columns, row.cells)}); compareHeaders(candidate, best) > 0 {
				best = candidate
			}
		}
	}
	if best.rows == nil {
		return table{}, cmp.Or(readError, errEmptyFile)
	}
	return best, nil
}

// isParameterRow reports whether cells are a report's labels and values, as in "Client:", "All".
func isParameterRow(cells []string) bool {
	return strings.HasSuffix(cells[0], ":") && !strings.HasSuffix(cells[len(cells)-1], ":")
}

func compareHeaders(left, right table) int {
	return cmp.Or(
		cmp.Compare(left.countRecognizedColumns(), right.countRecognizedColumns()),
		cmp.Compare(len(left.header.cells), len(right.header.cells)),
	)
}

// countRecognizedColumns ignores a row that has no key column, because "Open" and "Billable" are
// also values in a data row.
func (t table) countRecognizedColumns() int {
	if !t.mapping.hasField(codes.FieldNumber) && !t.mapping.hasField(codes.FieldClientNumber) {
		return 0
	}
	return len(t.mapping)
}

func (m Mapping) hasField(field codes.Field) bool {
	_, isMapped := m[field]
	return isMapped
}

func parseSources(sources []source, codeType codes.Type, mapping Mapping) (File, error) {
	table, err := findTable(sources, ListColumns(codeType))
	if err != nil {
		return File{}, err
	}
	if mapping != nil {
		table.mapping = mapping
	}
	file := File{SheetName: table.sheetName, Header: table.header.cells, Mapping: table.mapping, headerRowNumber: table.header.number}
	for _, column := range ListColumns(codeType) {
		if column.IsKey && !file.Mapping.hasField(column.Field) {
			file.addMissingColumn(column)
		}
	}
	// Read as clients, a matters file would give each client the description and status of a matter.
	if codeType == codes.TypeClients && slices.ContainsFunc(file.Header, isMatterNumberHeader) {
		file.Errors.Add(file.headerRowNumber, "", "The file has a column of matter numbers. Import it as matters, or remove that column.")
	}
	if len(file.Errors) > 0 {
		return file, nil
	}
	err = file.parseRows(table)
	return file, err
}

func (f *File) addMissingColumn(column Column) {
	f.Errors.Add(f.headerRowNumber, column.Field, fmt.Sprintf("Missing column: the header has no “%s”.", column.Title))
}
