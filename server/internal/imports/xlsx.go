package imports

import (
	"bytes"
	"iter"
	"slices"

	"github.com/xuri/excelize/v2"
)

const (
	maxUnzippedBytes = 200 << 20
	// A larger part of a workbook is unzipped to a temporary file instead of memory.
	maxInMemoryPartBytes = 16 << 20
)

func openWorkbook(content []byte) (*excelize.File, error) {
	options := excelize.Options{UnzipSizeLimit: maxUnzippedBytes, UnzipXMLSizeLimit: maxInMemoryPartBytes}
	workbook, err := excelize.OpenReader(bytes.NewReader(content), options)
	if err != nil {
		return nil, errUnreadable
	}
	return workbook, nil
}

// listSheetSources reads cells as Excel shows them, which keeps the leading zeros of a number format.
func listSheetSources(workbook *excelize.File, hasRates bool) []source {
	var sources []source
	for _, sheetName := range workbook.GetSheetList() {
		if isVisible, err := workbook.GetSheetVisible(sheetName); err != nil || !isVisible {
			continue
		}
		formattedRows := readSheetRows(workbook, sheetName, excelize.Options{})
		unformattedRows := readSheetRows(workbook, sheetName, excelize.Options{RawCellValue: true})
		sources = append(sources, source{sheetName: sheetName, rows: addUnformattedCells(formattedRows, unformattedRows, hasRates)})
	}
	return sources
}

func readSheetRows(workbook *excelize.File, sheetName string, options excelize.Options) iter.Seq2[row, error] {
	return func(yield func(row, error) bool) {
		rows, err := workbook.Rows(sheetName)
		if err != nil {
			yield(row{}, errUnreadable)
			return
		}
		defer rows.Close()
		for number := 1; rows.Next(); number++ {
			cells, err := rows.Columns(options)
			if err != nil {
				yield(row{}, errUnreadable)
				return
			}
			if cells = normalizeCells(cells); len(cells) > 0 && !yield(row{number: number, cells: cells}, nil) {
				return
			}
		}
		if rows.Error() != nil {
			yield(row{}, errUnreadable)
		}
	}
}

// addUnformattedCells reads unformattedRows only for rates and for shortened numbers, because that
// parses the sheet a second time.
func addUnformattedCells(formattedRows, unformattedRows iter.Seq2[row, error], hasRates bool) iter.Seq2[row, error] {
	return func(yield func(row, error) bool) {
		readUnformattedRow, stop := iter.Pull2(unformattedRows)
		defer stop()
		for formatted, err := range formattedRows {
			isNeeded := hasRates || slices.ContainsFunc(formatted.cells, shortenedNumberPattern.MatchString)
			unformatted, hasRow := row{}, true
			for isNeeded && err == nil && hasRow && unformatted.number < formatted.number {
				unformatted, err, hasRow = readUnformattedRow()
			}
			formatted.unformattedCells = unformatted.cells
			if !yield(formatted, err) {
				return
			}
		}
	}
}
