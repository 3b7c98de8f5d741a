package rules

import "tenths/server/api"

// Violations collects the failed checks of one entry or timer.
type Violations []api.Violation

// Add records the result of checking field. A nil violation means that the check passed.
func (v *Violations) Add(field string, violation *api.Violation) {
	if violation != nil {
		*v = append(*v, api.Violation{Field: field, Reason: violation.Reason, Detail: violation.Detail})
	}
}

func newViolation(reason api.ViolationReason) *api.Violation {
	return &api.Violation{Reason: reason}
}

func newDetailedViolation(reason api.ViolationReason, detail string) *api.Violation {
	return &api.Violation{Reason: reason, Detail: &detail}
}
