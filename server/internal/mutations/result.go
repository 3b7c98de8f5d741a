package mutations

import (
	"github.com/google/uuid"

	"tenths/server/api"
)

// Decision is what a feature did with one mutation.
type Decision struct {
	isApplied  bool
	reason     *api.ConflictReason
	violations []api.Violation
}

// NewApplied is the decision for a mutation that was written. With violations, it is `refused`.
func NewApplied(violations ...api.Violation) Decision {
	if len(violations) == 0 {
		return Decision{isApplied: true}
	}
	return Decision{isApplied: true, reason: new(api.ConflictReasonRefused), violations: violations}
}

// NewConflict is the decision for a mutation that was not written.
func NewConflict(reason api.ConflictReason, violations ...api.Violation) Decision {
	return Decision{reason: &reason, violations: violations}
}

// Result is a stored decision.
type Result struct {
	UserID         uuid.UUID           `gorm:"primaryKey" json:"user_id"`
	MutationID     uuid.UUID           `gorm:"primaryKey" json:"mutation_id"`
	FirmID         string              `json:"firm_id"`
	AppliedVersion *int64              `json:"applied_version"`
	ConflictReason *api.ConflictReason `json:"conflict_reason"`
	Violations     []api.Violation     `gorm:"serializer:json" json:"violations"`
}

// TableName implements GORM's Tabler.
func (Result) TableName() string {
	return "mutation_results"
}

// IsApplied reports whether the mutation was written.
func (r Result) IsApplied() bool {
	return r.AppliedVersion != nil
}

// GetOutcome returns `conflict` if the result has a reason, and `synced` otherwise.
func (r Result) GetOutcome() api.MutationOutcome {
	if r.ConflictReason != nil {
		return api.MutationOutcomeConflict
	}
	return api.MutationOutcomeSynced
}
