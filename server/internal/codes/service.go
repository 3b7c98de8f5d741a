package codes

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/cursor"
	"tenths/server/internal/firms"
)

// pass is the state in a code cursor. One pass returns the rows with a version in
// (SinceVersion, UntilVersion], table by table. Between passes only SinceVersion is set.
type pass struct {
	SinceVersion int64
	UntilVersion int64
	TotalCount   int
	TableIndex   tableIndex
	Position     cursor.Position
}

// Service serves a firm's code changes.
type Service struct {
	db *gorm.DB
}

// NewService returns a Service.
func NewService(db *gorm.DB) *Service {
	return &Service{db: db}
}

// ListCodes returns at most limit codes that changed after the cursor updatedSince.
func (s *Service) ListCodes(ctx context.Context, firm firms.Firm, updatedSince *string, limit int) (api.CodePage, error) {
	state, err := cursor.Decode[pass](firm.SyncEpoch, updatedSince)
	if err != nil {
		return api.CodePage{}, err
	}
	reader := &pageReader{db: s.db.WithContext(ctx), firmID: firm.ID, pass: state, remainingCount: limit}
	if state.UntilVersion == 0 {
		if err := reader.beginPass(); err != nil {
			return api.CodePage{}, err
		}
	}

	page := api.CodePage{TotalCount: reader.pass.TotalCount}
	err = errors.Join(
		readTable[Client](reader, clientTable, &page.Clients),
		readTable[Task](reader, taskTable, &page.Tasks),
		readTable[ActivityCode](reader, activityCodeTable, &page.ActivityCodes),
		readTable[ExpenseCode](reader, expenseCodeTable, &page.ExpenseCodes),
		readTable[Matter](reader, matterTable, &page.Matters),
	)
	if err != nil {
		return api.CodePage{}, err
	}

	nextState := reader.pass
	page.HasMore = nextState.TableIndex < tableCount
	if !page.HasMore {
		nextState = pass{SinceVersion: nextState.UntilVersion}
	}
	page.Cursor, err = cursor.Encode(firm.SyncEpoch, nextState)
	return page, err
}
