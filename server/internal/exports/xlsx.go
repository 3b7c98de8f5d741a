package exports

import (
	"cmp"
	"errors"
	"io"
	"slices"
	"strconv"
	"time"

	"github.com/xuri/excelize/v2"
)

const defaultColumnWidth = 16

var columnWidthsByHeader = map[string]float64{"Timekeeper": 22, "Client Name": 28, "Matter Name": 32, "Narrative": 70}

// writeXLSX stores text as string cells, which a spreadsheet never evaluates, so nothing is escaped.
// The stream writer moves a large sheet to a temporary file; only the compressed workbook is in memory.
func writeXLSX(output io.Writer, content table) (err error) {
	workbook := excelize.NewFile()
	defer func() { err = errors.Join(err, workbook.Close()) }()
	dateStyleID, err := workbook.NewStyle(&excelize.Style{CustomNumFmt: new("yyyy-mm-dd")})
	if err != nil {
		return err
	}
	if err := setDimension(workbook, content); err != nil {
		return err
	}
	sheet, err := startSheet(workbook, content.columns)
	if err != nil {
		return err
	}
	cells := make([]any, len(content.columns))
	err = content.forEachRow(func(row *Row) (err error) {
		for index, column := range content.columns {
			if cells[index], err = buildCell(column.cellType, column.getValue(row), dateStyleID); err != nil {
				return err
			}
		}
		return sheet.SetRow("A"+strconv.Itoa(row.LineNumber+1), cells)
	})
	if err != nil {
		return err
	}
	if err := sheet.Flush(); err != nil {
		return err
	}
	return workbook.Write(output)
}

// setDimension replaces the default range A1, beyond which some streaming readers return no cell.
func setDimension(workbook *excelize.File, content table) error {
	lastCellName, err := excelize.CoordinatesToCellName(len(content.columns), content.rowCount+1)
	if err != nil {
		return err
	}
	return workbook.SetSheetDimension(workbook.GetSheetName(0), "A1:"+lastCellName)
}

// startSheet sets the column widths and writes a frozen header row.
func startSheet(workbook *excelize.File, columns []column) (*excelize.StreamWriter, error) {
	headerStyleID, err := workbook.NewStyle(&excelize.Style{Font: &excelize.Font{Bold: true}})
	if err != nil {
		return nil, err
	}
	sheet, err := workbook.NewStreamWriter(workbook.GetSheetName(0))
	if err != nil {
		return nil, err
	}
	if err := sheet.SetPanes(&excelize.Panes{Freeze: true, YSplit: 1, TopLeftCell: "A2", ActivePane: "bottomLeft"}); err != nil {
		return nil, err
	}
	headers := make([]any, len(columns))
	// SetColWidth prepends each width, so this order stores them in ascending order.
	for index, column := range slices.Backward(columns) {
		headers[index] = excelize.Cell{StyleID: headerStyleID, Value: column.header}
		if err := sheet.SetColWidth(index+1, index+1, cmp.Or(columnWidthsByHeader[column.header], defaultColumnWidth)); err != nil {
			return nil, err
		}
	}
	return sheet, sheet.SetRow("A1", headers)
}

func buildCell(cellType cellType, value *string, dateStyleID int) (any, error) {
	switch {
	case value == nil || *value == "":
		return nil, nil
	case cellType == numberCell:
		return strconv.ParseFloat(*value, 64)
	case cellType == dateCell:
		date, err := time.Parse(time.DateOnly, *value)
		return excelize.Cell{StyleID: dateStyleID, Value: date}, err
	}
	return *value, nil
}
