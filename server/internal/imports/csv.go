package imports

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"iter"
	"strings"

	"tenths/server/api"
	"tenths/server/internal/apperror"
)

var delimiters = []rune{',', ';', '\t', '|'}

func listTextSources(content []byte) ([]source, error) {
	text, err := decodeText(content)
	if err != nil {
		return nil, err
	}
	// Excel for Mac ends lines with a bare CR, which encoding/csv does not accept.
	if bytes.IndexByte(text, '\n') < 0 {
		text = bytes.ReplaceAll(text, []byte("\r"), []byte("\n"))
	}
	// A final line break lets an unclosed quote in the last row be found like any other.
	text = append(text, '\n')
	sources := make([]source, len(delimiters))
	for index, delimiter := range delimiters {
		sources[index].rows = readTextRows(text, delimiter)
	}
	return sources, nil
}

// readTextRows numbers rows as a spreadsheet does: a line break inside a cell starts no row.
func readTextRows(text []byte, delimiter rune) iter.Seq2[row, error] {
	return func(yield func(row, error) bool) {
		reader := csv.NewReader(bytes.NewReader(text))
		reader.Comma, reader.FieldsPerRecord, reader.LazyQuotes = delimiter, -1, true
		// With tabs, trimming would also remove the delimiter that follows an empty cell.
		reader.TrimLeadingSpace = delimiter != '\t'
		totalLineBreakCount := 0
		for {
			startOffset := reader.InputOffset()
			cells, err := reader.Read()
			if errors.Is(err, io.EOF) {
				return
			}
			if err != nil {
				yield(row{}, errUnreadable)
				return
			}
			lineNumber, _ := reader.FieldPos(0)
			rowNumber := lineNumber - totalLineBreakCount
			lineBreakCount := strings.Count(strings.Join(cells, ""), "\n")
			totalLineBreakCount += lineBreakCount
			// LazyQuotes accepts a name such as 5" Pipe, but also lets an unclosed quote absorb what follows.
			if lineBreakCount > 0 && !isStrictRecord(text[startOffset:reader.InputOffset()], delimiter) {
				yield(row{}, apperror.New(api.ErrorReasonInvalidRequest,
					"Row %d: a value starts with a quotation mark but doesn’t end with one.", rowNumber))
				return
			}
			record := row{number: rowNumber, cells: normalizeCells(cells), fieldCount: len(cells)}
			if len(record.cells) > 0 && !yield(record, nil) {
				return
			}
		}
	}
}

func isStrictRecord(record []byte, delimiter rune) bool {
	strictReader := csv.NewReader(bytes.NewReader(record))
	strictReader.Comma, strictReader.TrimLeadingSpace = delimiter, true
	_, err := strictReader.Read()
	return err == nil
}
