// Package imports reads a firm's code lists from CSV and XLSX files.
package imports

import (
	"bytes"
	"io"
	"iter"
	"maps"
	"slices"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/codes"
)

// Limits of one file.
const (
	MaxFileMegabytes = 25
	MaxFileBytes     = MaxFileMegabytes << 20
	MaxRowCount      = 150_000
)

// The errors that concern a whole file. An administrator reads their messages.
var (
	ErrFileTooLarge = apperror.New(api.ErrorReasonTooLarge, "The file is larger than %d MB. Split it into smaller files.", MaxFileMegabytes)
	errTooManyRows  = apperror.New(api.ErrorReasonTooLarge, "The file has more than 150,000 rows. Split it into smaller files.")
	errEmptyFile    = apperror.New(api.ErrorReasonInvalidRequest, "The file has no rows to import. It needs a header row with at least one row below it.")
	errUnreadable   = apperror.New(api.ErrorReasonInvalidRequest, "The file can’t be read. Save it as CSV, or as XLSX without a password.")
)

var zipSignature = []byte("PK\x03\x04")

// row is a row of a file with at least one non-empty cell. Its number counts empty rows too.
type row struct {
	number int
	cells  []string
	// fieldCount includes the empty fields that end a row of delimited text. It is zero in a sheet.
	fieldCount int
	// unformattedCells holds a spreadsheet's values before its number formats round them.
	unformattedCells []string
}

// source is one way to read a file as rows: a sheet of a workbook, or text split at one delimiter.
type source struct {
	sheetName string
	rows      iter.Seq2[row, error]
}

// File is a parsed file.
type File struct {
	SheetName string
	Header    []string
	Mapping   Mapping
	Inputs    []codes.Input
	// Errors holds the missing columns, or the cells that could not be parsed.
	Errors codes.InputErrors

	headerRowNumber int
	// formattedRates holds the unit rate of each of Inputs as the file shows it.
	formattedRates []string
}

// ListIgnoredHeaders returns the headers of the columns that supply no field.
func (f File) ListIgnoredHeaders() []string {
	mappedIndexes := slices.Collect(maps.Values(f.Mapping))
	var headers []string
	for index, header := range f.Header {
		if header != "" && !slices.Contains(mappedIndexes, index) {
			headers = append(headers, header)
		}
	}
	return headers
}

// ReadContent returns a file's bytes. It stops reading at MaxFileBytes, and returns ErrFileTooLarge.
func ReadContent(file io.Reader) ([]byte, error) {
	content, err := io.ReadAll(io.LimitReader(file, MaxFileBytes+1))
	if len(content) > MaxFileBytes {
		return nil, ErrFileTooLarge
	}
	return content, err
}

// ParseFile reads content as codes of codeType. A nil mapping selects columns by their headers.
func ParseFile(content []byte, codeType codes.Type, mapping Mapping) (File, error) {
	if !bytes.HasPrefix(content, zipSignature) {
		sources, err := listTextSources(content)
		if err != nil {
			return File{}, err
		}
		return parseSources(sources, codeType, mapping)
	}
	workbook, err := openWorkbook(content)
	if err != nil {
		return File{}, err
	}
	defer workbook.Close()
	return parseSources(listSheetSources(workbook, codeType == codes.TypeExpenseCodes), codeType, mapping)
}
