package codes

import (
	"context"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
	"gorm.io/gorm"

	"tenths/server/internal/audit"
	"tenths/server/internal/changes"
	"tenths/server/internal/events"
	"tenths/server/internal/firms"
)

// Batch is a set of inputs of one type, which is applied whole or not at all.
type Batch struct {
	FirmID string
	Actor  audit.Actor
	Type   Type
	Inputs []Input
	// FileName is set for an import, and appears in the audit log.
	FileName string
	// IsCreateOnly refuses an input that matches a stored code.
	IsCreateOnly bool
	// IsNameRequired refuses an empty Name, instead of keeping the stored one.
	IsNameRequired bool
}

// Result counts the effects of a batch. The client counts are those of a batch of matters.
type Result struct {
	CreatedCount, UpdatedCount, UnchangedCount int
	CreatedClientCount, RenamedClientCount     int
}

// HasChanges reports whether the batch differs from the stored codes.
func (r Result) HasChanges() bool {
	return r != Result{UnchangedCount: r.UnchangedCount}
}

// String summarises the result in an administrator's words.
func (r Result) String() string {
	printer := message.NewPrinter(language.English)
	summary := printer.Sprintf("%d added, %d updated, %d unchanged", r.CreatedCount, r.UpdatedCount, r.UnchangedCount)
	if r.CreatedClientCount+r.RenamedClientCount > 0 {
		summary += printer.Sprintf("; clients: %d added, %d renamed", r.CreatedClientCount, r.RenamedClientCount)
	}
	return summary
}

// Editor changes a firm's codes for the console, imports and the integration API.
type Editor struct {
	db        *gorm.DB
	committer *changes.Committer
}

// NewEditor returns an Editor.
func NewEditor(db *gorm.DB, committer *changes.Committer) *Editor {
	return &Editor{db: db, committer: committer}
}

// UpsertCodes applies batch in one transaction. If any input is invalid, it writes nothing and
// returns InputErrors.
func (e *Editor) UpsertCodes(ctx context.Context, batch Batch) (Result, error) {
	var result Result
	author := changes.Author{FirmID: batch.FirmID, Actor: batch.Actor}
	err := e.committer.CommitChange(ctx, author, func(tx *gorm.DB, _ firms.Firm) (*changes.Change, error) {
		plan, err := buildPlan(tx, batch)
		if err != nil {
			return nil, err
		}
		if result = plan.buildResult(); !result.HasChanges() {
			return nil, nil
		}
		return plan.describeChange(result), plan.writeChanges(tx)
	})
	return result, err
}

// PreviewCodes returns what UpsertCodes would return, and writes nothing.
func (e *Editor) PreviewCodes(ctx context.Context, batch Batch) (Result, error) {
	plan, err := buildPlan(e.db.WithContext(ctx), batch)
	if err != nil {
		return Result{}, err
	}
	return plan.buildResult(), nil
}

// AddUTBMSCodes adds the UTBMS codes that the firm lacks, and returns their count.
func (e *Editor) AddUTBMSCodes(ctx context.Context, author changes.Author) (int, error) {
	var createdCount int64
	err := e.committer.CommitChange(ctx, author, func(tx *gorm.DB, firm firms.Firm) (*changes.Change, error) {
		writer, err := NewWriter(tx, firm.ID)
		if err != nil {
			return nil, err
		}
		if createdCount, err = writer.AddUTBMSCodes(); err != nil || createdCount == 0 {
			return nil, err
		}
		details := map[string]any{"createdCount": createdCount}
		return &changes.Change{Action: ActionUTBMSLoaded, Details: details, Topic: events.TopicCodes}, nil
	})
	return int(createdCount), err
}
