// Package mutations gives entry and timer writes their order and their idempotency.
package mutations

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/database"
	"tenths/server/internal/users"
)

// IncrementCounter returns the version for tx's writes to the user's entries and timers. Every
// such writer calls it first: its row lock orders them, and protects the daily limit across phones.
func IncrementCounter(tx *gorm.DB, userID uuid.UUID) (int64, error) {
	var version int64
	err := tx.Raw("UPDATE users SET change_counter = change_counter + 1 WHERE id = ? RETURNING change_counter", userID).
		Row().Scan(&version)
	if err != nil {
		return 0, fmt.Errorf("increment change counter of user %s: %w", userID, err)
	}
	return version, nil
}

// Batch tracks the results of one request's mutations within one transaction.
type Batch struct {
	// Version is the version of every row that the batch writes.
	Version int64

	user        users.User
	resultsByID map[uuid.UUID]Result
	newResults  []Result
}

// BeginBatch takes the user's change counter, then loads the stored results of mutationIDs.
func BeginBatch(tx *gorm.DB, user users.User, mutationIDs []uuid.UUID) (*Batch, error) {
	version, err := IncrementCounter(tx, user.ID)
	if err != nil {
		return nil, err
	}
	var storedResults []Result
	idArray := database.FormatUUIDArray(mutationIDs)
	if err := tx.Find(&storedResults, "user_id = ? AND mutation_id = ANY (?)", user.ID, idArray).Error; err != nil {
		return nil, fmt.Errorf("load mutation results of user %s: %w", user.ID, err)
	}
	batch := &Batch{Version: version, user: user, resultsByID: make(map[uuid.UUID]Result, len(mutationIDs))}
	for _, result := range storedResults {
		batch.resultsByID[result.MutationID] = result
	}
	return batch, nil
}

// ApplyOnce calls applyMutation and records its decision, unless mutationID already has a result.
func (b *Batch) ApplyOnce(mutationID uuid.UUID, applyMutation func() Decision) {
	if _, hasResult := b.resultsByID[mutationID]; hasResult {
		return
	}
	decision := applyMutation()
	result := Result{
		UserID:         b.user.ID,
		MutationID:     mutationID,
		FirmID:         b.user.FirmID,
		ConflictReason: decision.reason,
		Violations:     append([]api.Violation{}, decision.violations...),
	}
	if decision.isApplied {
		result.AppliedVersion = new(b.Version)
	}
	b.resultsByID[mutationID] = result
	b.newResults = append(b.newResults, result)
}

// GetResult returns the result of a mutation that was passed to ApplyOnce.
func (b *Batch) GetResult(mutationID uuid.UUID) Result {
	return b.resultsByID[mutationID]
}

// SaveResults stores the new results in tx, the transaction that stores their effects.
func (b *Batch) SaveResults(tx *gorm.DB) error {
	if len(b.newResults) == 0 {
		return nil
	}
	if err := database.InsertRows(tx, b.newResults); err != nil {
		return fmt.Errorf("save mutation results of user %s: %w", b.user.ID, err)
	}
	return nil
}
