package rules

import (
	"regexp"
	"slices"
	"strings"
	"time"

	"github.com/google/uuid"

	"tenths/server/api"
	"tenths/server/internal/firms"
)

var udfNumberPattern = regexp.MustCompile(`^-?[0-9]+(\.[0-9]+)?$`)

// ReleaseContext is everything outside an entry that decides whether it can be released.
type ReleaseContext struct {
	Firm  firms.Firm
	Codes CodeLookup
	// ReleasedMinutes is the user's released time on the entry's date.
	ReleasedMinutes  int
	WasRejected      bool
	ReceiptsEnabled  bool
	StoredReceiptIDs []uuid.UUID
}

// release is an entry with its context. Each check method returns the first violation of one field.
type release struct {
	ReleaseContext
	entry      EntryContent
	codes      Codes
	guidelines api.ClientGuidelines
}

// ValidateRelease returns the rules that entry breaks. entry must come from ParseEntry.
func ValidateRelease(entry EntryContent, context ReleaseContext) Violations {
	r := &release{ReleaseContext: context, entry: entry, codes: context.Codes.FindCodes(entry.CodeIDs)}
	if r.codes.Client != nil && r.codes.Client.Guidelines != nil {
		r.guidelines = *r.codes.Client.Guidelines
	}

	var violations Violations
	violations.Add("date", r.checkLockDate())
	violations.Add("clientId", r.checkClient())
	violations.Add("matterId", r.checkMatter())
	if entry.Kind == KindTime {
		violations.Add("taskId", r.checkTask())
		violations.Add("activityCodeId", r.checkActivityCode())
		violations.Add("durationMinutes", r.checkDuration())
		violations.Add("billable", r.checkBillable())
	} else {
		violations.Add("expenseCodeId", r.checkExpenseCode())
		violations.Add("quantity", r.checkQuantity())
		violations.Add("unitRate", r.checkUnitRate())
		violations.Add("receiptIds", r.checkReceipts())
	}
	violations.Add(entry.getNarrativeField(), r.checkNarrative())
	for _, definition := range context.Firm.UDFDefs {
		violations.Add("udf."+definition.Key, r.checkUDF(definition))
	}
	return violations
}

func (r *release) checkLockDate() *api.Violation {
	lockDate := r.Firm.LockDate
	if lockDate != nil && r.entry.WorkDate.Before(*lockDate) && !r.WasRejected {
		return newDetailedViolation(api.ViolationReasonDateLocked, lockDate.Format(time.DateOnly))
	}
	return nil
}

func (r *release) checkClient() *api.Violation {
	switch {
	case r.entry.ClientID == nil:
		return newViolation(api.ViolationReasonRequired)
	case r.codes.Client == nil:
		return newViolation(api.ViolationReasonUnknownCode)
	case !r.codes.Client.Open:
		return newViolation(api.ViolationReasonClosed)
	}
	return nil
}

func (r *release) checkMatter() *api.Violation {
	switch {
	case r.entry.MatterID == nil:
		return newViolation(api.ViolationReasonRequired)
	case r.codes.Matter == nil:
		return newViolation(api.ViolationReasonUnknownCode)
	case r.entry.ClientID != nil && *r.entry.ClientID != r.codes.Matter.ClientID:
		return newViolation(api.ViolationReasonClientMismatch)
	case !r.codes.Matter.Open:
		return newViolation(api.ViolationReasonClosed)
	}
	return nil
}

func (r *release) checkUDF(definition api.UDFDef) *api.Violation {
	if definition.AppliesTo != api.UDFDefAppliesToBoth && Kind(definition.AppliesTo) != r.entry.Kind {
		return nil
	}
	value := strings.TrimSpace(r.entry.UDF[definition.Key])
	isOption := definition.Options != nil && slices.Contains(*definition.Options, value)
	switch {
	case value == "":
		return checkMissingValue(definition.Required)
	case definition.Type == api.UDFDefTypeNumber && !udfNumberPattern.MatchString(value):
		return newViolation(api.ViolationReasonInvalid)
	case definition.Type == api.UDFDefTypeCode && !isOption:
		return newViolation(api.ViolationReasonNotAllowed)
	}
	return nil
}

// checkMissingValue returns the violation, if any, of a field that has no value.
func checkMissingValue(isRequired bool) *api.Violation {
	if isRequired {
		return newViolation(api.ViolationReasonRequired)
	}
	return nil
}
