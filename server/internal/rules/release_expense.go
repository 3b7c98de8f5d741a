package rules

import (
	"slices"

	"github.com/shopspring/decimal"

	"tenths/server/api"
)

func (r *release) checkExpenseCode() *api.Violation {
	code := r.codes.ExpenseCode
	switch {
	case r.entry.ExpenseCodeID == nil:
		return newViolation(api.ViolationReasonRequired)
	case code == nil:
		return newViolation(api.ViolationReasonUnknownCode)
	case !code.Open:
		return newViolation(api.ViolationReasonClosed)
	case slices.Contains(r.guidelines.ProhibitedExpenseCodeIDs, code.ID):
		return newViolation(api.ViolationReasonNotAllowed)
	}
	return nil
}

func (r *release) checkQuantity() *api.Violation {
	code, quantity := r.codes.ExpenseCode, parseDecimal(r.entry.Quantity)
	switch {
	case quantity.IsZero():
		return newViolation(api.ViolationReasonRequired)
	case code != nil && !code.RequiresQuantity && !quantity.Equal(decimal.NewFromInt(1)):
		return newViolation(api.ViolationReasonInvalid)
	}
	return nil
}

func (r *release) checkUnitRate() *api.Violation {
	unitRate := parseDecimal(r.entry.UnitRate)
	if unitRate.IsZero() {
		return newViolation(api.ViolationReasonRequired)
	}
	if r.codes.ExpenseCode == nil {
		return nil
	}
	maxRate, isCapped := r.guidelines.UnitRateCaps[r.codes.ExpenseCode.ID]
	if isCapped && unitRate.GreaterThan(parseDecimal(&maxRate)) {
		return newDetailedViolation(api.ViolationReasonAboveMaximum, maxRate)
	}
	return nil
}

func (r *release) checkReceipts() *api.Violation {
	for _, receiptID := range r.entry.ReceiptIDs {
		if !slices.Contains(r.StoredReceiptIDs, receiptID) {
			return newViolation(api.ViolationReasonUnknownCode)
		}
	}
	threshold := r.guidelines.ReceiptRequiredAbove
	if !r.ReceiptsEnabled || threshold == nil || len(r.entry.ReceiptIDs) > 0 {
		return nil
	}
	amount := CalculateAmount(r.entry.Quantity, r.entry.UnitRate)
	if parseDecimal(amount).GreaterThan(parseDecimal(threshold)) {
		return newDetailedViolation(api.ViolationReasonRequired, *threshold)
	}
	return nil
}
