package imports

import (
	"bytes"
	"encoding/csv"
	"errors"
	"io"
	"iter"
	"unicode/utf8"

	"golang.org/x/net/html/charset"

	"tenths/server/api"
	"tenths/server/internal/apperror"
)

var delimiters = []rune{',', ';', '\t', '|'}

func listTextSources(content []byte) ([]source, error) {
	text, err := decodeText(content)
	if err != nil || bytes.IndexByte(text, 0) >= 0 {
		return nil, errUnreadable
	}
	// Excel for Mac ends lines with a bare CR, which encoding/csv does not accept.
	if bytes.IndexByte(text, '\n') < 0 {
		text = bytes.ReplaceAll(text, []byte("\r"), []byte("\n"))
	}
	sources := make([]source, len(delimiters))
	for index, delimiter := range delimiters {
		sources[index].rows = readTextRows(text, delimiter)
	}
	return sources, nil
}

// decodeText returns content as UTF-8. DetermineEncoding examines only 1,024 bytes, so its input
// starts at the first byte that is not ASCII. It ignores the last character, so one is appended.
// Statistical detectors read a whole file, but take UTF-8 with few accented letters for Latin-1.
func decodeText(content []byte) ([]byte, error) {
	sample := bytes.TrimLeftFunc(content, func(character rune) bool { return character < utf8.RuneSelf })
	encoding, _, _ := charset.DetermineEncoding(append(sample, '\n'), "text/csv")
	text, err := encoding.NewDecoder().Bytes(content)
	return bytes.TrimPrefix(text, []byte("\uFEFF")), err
}

func readTextRows(text []byte, delimiter rune) iter.Seq2[row, error] {
	return func(yield func(row, error) bool) {
		reader := csv.NewReader(bytes.NewReader(text))
		reader.Comma, reader.FieldsPerRecord, reader.LazyQuotes = delimiter, -1, true
		// With tabs, trimming would also remove the delimiter that follows an empty cell.
		reader.TrimLeadingSpace = delimiter != '\t'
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
			if hasUnclosedQuote(text[startOffset:reader.InputOffset()], delimiter) {
				yield(row{}, apperror.New(api.ErrorReasonInvalidRequest, "Row %d: a quotation mark is opened but never closed.", lineNumber))
				return
			}
			if cells = normalizeCells(cells); len(cells) > 0 && !yield(row{number: lineNumber, cells: cells}, nil) {
				return
			}
		}
	}
}

// hasUnclosedQuote reports whether record spans lines without being strictly valid. LazyQuotes
// accepts a name such as 5" Pipe, but alone it would let an open quote absorb the rows that follow.
func hasUnclosedQuote(record []byte, delimiter rune) bool {
	if bytes.IndexByte(bytes.TrimSpace(record), '\n') < 0 {
		return false
	}
	strictReader := csv.NewReader(bytes.NewReader(record))
	strictReader.Comma, strictReader.TrimLeadingSpace = delimiter, true
	_, err := strictReader.Read()
	return err != nil
}
