package imports

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"tenths/server/internal/codes"
)

// totalRowPattern matches the joined cells of a row such as "Total", "12" or "Grand total: 12 matters".
var totalRowPattern = regexp.MustCompile(`(?i)^ *(grand |report |sub-?)?totals?\b(\PL|\b(clients?|matters?|codes?|records?|rows?)\b)*$`)

// parseRows stores the data rows of t, and their errors, in f.
func (f *File) parseRows(t table) error {
	var widths []rowWidth
	parser := rowParser{header: t.header.cells, mapping: t.mapping}
	for row, err := range t.rows {
		if err != nil {
			return err
		}
		// A paged report repeats its header.
		if row.number <= t.header.number || slices.Equal(row.cells, t.header.cells) || parser.isTotalRow(row) {
			continue
		}
		if len(f.Inputs) == MaxRowCount {
			return errTooManyRows
		}
		f.Inputs = append(f.Inputs, parser.parseRow(row))
		f.formattedRates = append(f.formattedRates, parser.getCell(row.cells, codes.FieldUnitRate))
		widths = append(widths, rowWidth{row.number, len(row.cells), row.fieldCount})
	}
	if len(f.Inputs) == 0 {
		return errEmptyFile
	}
	f.Errors = slices.Concat(checkRowWidths(t.header, widths), parser.errors, normalizeRates(f.Inputs, t.sheetName != ""))
	return nil
}

// isTotalRow reports whether row has a label such as "Total" for its key, and only figures where a code has its name.
func (p *rowParser) isTotalRow(row row) bool {
	hasTotalKey := totalRowPattern.MatchString(p.getCell(row.cells, codes.FieldNumber)) ||
		totalRowPattern.MatchString(p.getCell(row.cells, codes.FieldClientNumber))
	return hasTotalKey && p.mapping.hasField(codes.FieldName) && !p.hasCodeValues(row) &&
		totalRowPattern.MatchString(strings.Join(row.cells, " "))
}

// hasCodeValues reports whether row has what no total has: a status, a billable flag, or a matter's whole key and name.
func (p *rowParser) hasCodeValues(row row) bool {
	hasValue := func(field codes.Field) bool { return p.getCell(row.cells, field) != "" }
	isNamedMatter := hasValue(codes.FieldClientNumber) && hasValue(codes.FieldNumber) && hasValue(codes.FieldName)
	return isNamedMatter || hasValue(codes.FieldOpen) || hasValue(codes.FieldBillable)
}

type rowWidth struct {
	rowNumber, cellCount, fieldCount int
}

// checkRowWidths reports each row that is wider than the header, as an unquoted delimiter makes it.
// Empty fields at the end of a row count too, unless every one of several rows has them.
func checkRowWidths(header row, widths []rowWidth) codes.InputErrors {
	const message = "The row has %d values but the header has %d. Give every column a header, and put quotes around a value that contains a comma."
	maxFieldCount := header.fieldCount
	if len(widths) > 1 {
		narrowest := slices.MinFunc(widths, func(left, right rowWidth) int { return left.fieldCount - right.fieldCount })
		maxFieldCount = max(maxFieldCount, narrowest.fieldCount)
	}

	var inputErrors codes.InputErrors
	for _, width := range widths {
		if excessCount := max(width.cellCount-len(header.cells), width.fieldCount-maxFieldCount); excessCount > 0 {
			inputErrors.Add(width.rowNumber, "", fmt.Sprintf(message, len(header.cells)+excessCount, len(header.cells)))
		}
	}
	return inputErrors
}
