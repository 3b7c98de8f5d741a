package exports

import (
	"encoding/csv"
	"io"
	"regexp"
)

// Without a byte order mark, Excel reads a CSV file in the system's legacy code page.
const byteOrderMark = "\uFEFF"

var (
	// formulaPattern matches the prefixes with which a spreadsheet evaluates a cell, also full-width.
	formulaPattern = regexp.MustCompile(`^\s*[=+\-@＝＋－＠]`)
	numberPattern  = regexp.MustCompile(`^[+-]?[0-9]*\.?[0-9]+$`)
)

func writeCSV(output io.Writer, content table) error {
	if _, err := io.WriteString(output, byteOrderMark); err != nil {
		return err
	}
	// UseCRLF stays off, because it also rewrites the line breaks inside a narrative.
	writer := csv.NewWriter(output)
	record := make([]string, len(content.columns))
	for index, column := range content.columns {
		record[index] = formatCSVField(&column.header)
	}
	if err := writer.Write(record); err != nil {
		return err
	}
	err := content.forEachRow(func(row *Row) error {
		for index, column := range content.columns {
			record[index] = formatCSVField(column.getValue(row))
		}
		return writer.Write(record)
	})
	if err != nil {
		return err
	}
	writer.Flush()
	return writer.Error()
}

// formatCSVField prefixes an apostrophe to a value that a spreadsheet would evaluate as a formula.
func formatCSVField(value *string) string {
	switch {
	case value == nil:
		return ""
	case formulaPattern.MatchString(*value) && !numberPattern.MatchString(*value):
		return "'" + *value
	}
	return *value
}
