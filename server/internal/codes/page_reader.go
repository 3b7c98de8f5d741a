package codes

import (
	"database/sql"
	"fmt"

	"gorm.io/gorm"

	"tenths/server/internal/cursor"
)

// tableIndex is the order in which a pass reads the tables.
type tableIndex uint8

const (
	clientTable tableIndex = iota
	taskTable
	activityCodeTable
	expenseCodeTable
	matterTable
	tableCount
)

const passQuery = `SELECT code_counter,
	(SELECT count(*) FROM clients WHERE firm_id = @firmID AND version > @since) +
	(SELECT count(*) FROM tasks WHERE firm_id = @firmID AND version > @since) +
	(SELECT count(*) FROM activity_codes WHERE firm_id = @firmID AND version > @since) +
	(SELECT count(*) FROM expense_codes WHERE firm_id = @firmID AND version > @since) +
	(SELECT count(*) FROM matters WHERE firm_id = @firmID AND version > @since)
FROM firms WHERE id = @firmID`

// pageReader fills one page from consecutive tables, and advances pass.
type pageReader struct {
	db             *gorm.DB
	firmID         string
	pass           pass
	remainingCount int
}

func (r *pageReader) beginPass() error {
	err := r.db.Raw(passQuery, sql.Named("firmID", r.firmID), sql.Named("since", r.pass.SinceVersion)).
		Row().Scan(&r.pass.UntilVersion, &r.pass.TotalCount)
	if err != nil {
		return fmt.Errorf("count changed codes of firm %s: %w", r.firmID, err)
	}
	if r.pass.TotalCount == 0 {
		r.pass.TableIndex = tableCount
	}
	return nil
}

// readTable sets codes to the page's rows from table. It reads none unless table is pass.TableIndex.
func readTable[Row model[APICode], APICode any](r *pageReader, table tableIndex, codes *[]APICode) error {
	*codes = []APICode{}
	if r.pass.TableIndex != table {
		return nil
	}

	query := r.db.Where("firm_id = ?", r.firmID)
	// Only matters have an upper bound. A client or task that is edited during the pass must still
	// precede the matters that reference it; the next pass returns it again.
	if table == matterTable {
		query = query.Where("version <= ?", r.pass.UntilVersion)
	}
	if r.pass.Position.Version == 0 {
		r.pass.Position = cursor.Position{Version: r.pass.SinceVersion + 1}
	}
	var rows []Row
	err := query.Scopes(r.pass.Position.SelectRowsAfter).Limit(r.remainingCount + 1).Find(&rows).Error
	if err != nil {
		return fmt.Errorf("list %T of firm %s: %w", rows, r.firmID, err)
	}

	rowCount := min(len(rows), r.remainingCount)
	r.remainingCount -= rowCount
	for _, row := range rows[:rowCount] {
		*codes = append(*codes, row.toAPI())
	}
	switch {
	case rowCount == len(rows):
		r.pass.TableIndex++
		r.pass.Position = cursor.Position{}
	case rowCount > 0:
		r.pass.Position = rows[rowCount-1].getPosition()
	}
	return nil
}
