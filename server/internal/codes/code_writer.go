package codes

import (
	"fmt"
	"slices"

	"github.com/shopspring/decimal"
)

const minBulkRowCount = 1000

// writeCodes stores codes in the table of codeType. After a bulk write it updates the table's
// statistics: until autovacuum does, PostgreSQL would plan joins and key checks for a tiny table.
func (w *Writer) writeCodes(codeType Type, codes []*Code) error {
	if err := w.upsertCodes(codeType, codes); err != nil || len(codes) < minBulkRowCount {
		return err
	}
	if err := w.tx.Exec("ANALYZE (SKIP_LOCKED) " + tableByType[codeType].name).Error; err != nil {
		return fmt.Errorf("analyze %s: %w", codeType, err)
	}
	return nil
}

func (w *Writer) upsertCodes(codeType Type, codes []*Code) error {
	toTask := func(code *Code) Task { return Task{Code: code.Number, Label: code.Name, IsOpen: code.IsOpen} }
	switch codeType {
	case TypeClients:
		return upsertConvertedCodes(codes, w.UpsertClients, func(code *Code) Client {
			return Client{Number: code.Number, Name: code.Name, IsOpen: code.IsOpen}
		}, "guidelines")
	case TypeMatters:
		return upsertConvertedCodes(codes, w.UpsertMatters, (*Code).toMatter)
	case TypeTasks:
		return upsertConvertedCodes(codes, w.UpsertTasks, toTask)
	case TypeActivityCodes:
		return upsertConvertedCodes(codes, w.UpsertActivityCodes, func(code *Code) ActivityCode { return ActivityCode(toTask(code)) })
	default:
		return upsertConvertedCodes(codes, w.UpsertExpenseCodes, (*Code).toExpenseCode)
	}
}

// upsertConvertedCodes converts one batch at a time, so that a large import is not held in memory twice.
func upsertConvertedCodes[Row any](
	codes []*Code, upsert func([]Row, ...string) (int64, error), convert func(*Code) Row, preservedColumns ...string,
) error {
	for batch := range slices.Chunk(codes, upsertBatchSize) {
		rows := make([]Row, len(batch))
		for index, code := range batch {
			rows[index] = convert(code)
		}
		if _, err := upsert(rows, preservedColumns...); err != nil {
			return err
		}
	}
	return nil
}

func (c *Code) toMatter() Matter {
	return Matter{
		ClientID: c.ClientID, Number: c.Number, Name: c.Name,
		IsOpen: c.IsOpen, IsBillable: c.IsBillable, AllowedTaskIDs: c.AllowedTaskIDs,
	}
}

func (c *Code) toExpenseCode() ExpenseCode {
	expenseCode := ExpenseCode{Code: c.Number, Label: c.Name, IsOpen: c.IsOpen, RequiresQuantity: c.RequiresQuantity}
	if c.UnitRate != "" {
		expenseCode.UnitRate = new(decimal.RequireFromString(c.UnitRate))
	}
	return expenseCode
}
