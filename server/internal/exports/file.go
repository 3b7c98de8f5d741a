package exports

import (
	"context"
	"fmt"
	"io"

	"github.com/xuri/excelize/v2"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/audit"
)

// readPageSize bounds the rows in memory. No connection is held while a slow client reads.
const readPageSize = 1000

// Format is a file format and its extension.
type Format string

// The formats.
const (
	FormatCSV  Format = "csv"
	FormatXLSX Format = "xlsx"
)

// rowSource calls visitRow for each row of a batch, in order, until it returns an error.
type rowSource func(visitRow func(row *Row) error) error

// table is the format-independent content of a file.
type table struct {
	columns    []column
	rowCount   int
	forEachRow rowSource
}

type encoder struct {
	contentType string
	writeFile   func(output io.Writer, content table) error
}

var encodersByFormat = map[Format]encoder{
	FormatCSV:  {"text/csv; charset=utf-8", writeCSV},
	FormatXLSX: {"application/vnd.openxmlformats-officedocument.spreadsheetml.sheet", writeXLSX},
}

// File is a batch in one format.
type File struct {
	Name        string
	ContentType string
	// WriteContent writes the same bytes on every call.
	WriteContent func(output io.Writer) error
}

// FitsWorksheet reports whether the batch and its header row are within the row limit of XLSX.
func (b Batch) FitsWorksheet() bool {
	return b.CountRows() < excelize.TotalRows
}

// OpenFile records that actor downloads batch, and returns its file.
func (s *Service) OpenFile(ctx context.Context, batch Batch, format Format, actor audit.Actor) (File, error) {
	encoder, isKnown := encodersByFormat[format]
	if !isKnown || (format == FormatXLSX && !batch.FitsWorksheet()) {
		return File{}, apperror.New(api.ErrorReasonNotFound, "export batch %d is not available in format %q", batch.Number, format)
	}
	if err := s.RecordDownload(ctx, batch, format, actor); err != nil {
		return File{}, err
	}
	return File{
		Name:        fmt.Sprintf("tenths-%s-batch-%04d.%s", batch.FirmID, batch.Number, format),
		ContentType: encoder.contentType,
		WriteContent: func(output io.Writer) error {
			return encoder.writeFile(output, table{columns: listColumns(batch), rowCount: batch.CountRows(), forEachRow: s.newRowSource(ctx, batch)})
		},
	}, nil
}

func (s *Service) newRowSource(ctx context.Context, batch Batch) rowSource {
	return func(visitRow func(row *Row) error) error {
		for offset := 0; offset < batch.CountRows(); offset += readPageSize {
			rows, err := s.ListRows(ctx, batch, offset, readPageSize)
			if err != nil {
				return err
			}
			for index := range rows {
				if err := visitRow(&rows[index]); err != nil {
					return err
				}
			}
		}
		return nil
	}
}
