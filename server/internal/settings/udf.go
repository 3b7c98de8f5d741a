package settings

import (
	"cmp"
	"context"
	"fmt"
	"regexp"
	"slices"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/changes"
	"tenths/server/internal/firms"
	"tenths/server/internal/rules"
)

// UDFKeyPattern is the pattern of UdfDef.key in the OpenAPI file.
const UDFKeyPattern = `^[A-Za-z][A-Za-z0-9_-]*$`

const (
	maxUDFLabelLength = 60
	maxUDFOptionCount = 1000
)

var (
	udfKeyRegexp = regexp.MustCompile(UDFKeyPattern)

	// ErrUDFNotFound is returned for a key that none of the firm's fields has.
	ErrUDFNotFound = apperror.New(api.ErrorReasonNotFound, "the firm has no user-defined field with this key")
)

// FindUDFIndex returns the index of the definition with key, or -1.
func FindUDFIndex(definitions []api.UDFDef, key string) int {
	return slices.IndexFunc(definitions, func(definition api.UDFDef) bool { return definition.Key == key })
}

// AddUDF appends a user-defined field.
func (e *Editor) AddUDF(ctx context.Context, author changes.Author, definition api.UDFDef) error {
	return e.UpdateFirm(ctx, author, func(firm *firms.Firm) error {
		fieldErrors := validateUDF(definition)
		fieldErrors.Check(FindUDFIndex(firm.UDFDefs, definition.Key) < 0, "key", "Another field already has this key.")
		fieldErrors.Check(len(firm.UDFDefs) < rules.MaxUDFCount, "label",
			fmt.Sprintf("A firm can have up to %d fields. Remove one first.", rules.MaxUDFCount))
		firm.UDFDefs = append(firm.UDFDefs, definition)
		return fieldErrors.ToError()
	})
}

// UpdateUDF replaces the user-defined field that has definition's key.
func (e *Editor) UpdateUDF(ctx context.Context, author changes.Author, definition api.UDFDef) error {
	return e.UpdateFirm(ctx, author, func(firm *firms.Firm) error {
		index := FindUDFIndex(firm.UDFDefs, definition.Key)
		if index < 0 {
			return ErrUDFNotFound
		}
		firm.UDFDefs[index] = definition
		return validateUDF(definition).ToError()
	})
}

// RemoveUDF removes the user-defined field with key. Entries keep their values for it.
func (e *Editor) RemoveUDF(ctx context.Context, author changes.Author, key string) error {
	return e.UpdateFirm(ctx, author, func(firm *firms.Firm) error {
		index := FindUDFIndex(firm.UDFDefs, key)
		if index < 0 {
			return ErrUDFNotFound
		}
		firm.UDFDefs = slices.Delete(firm.UDFDefs, index, index+1)
		return nil
	})
}

func validateUDF(definition api.UDFDef) apperror.FieldErrors {
	fieldErrors := apperror.FieldErrors{}
	fieldErrors.Add("label", rules.DescribeTextViolation("label", definition.Label, maxUDFLabelLength))
	fieldErrors.Add("key", rules.DescribeTextViolation("key", definition.Key, rules.MaxUDFKeyLength))
	fieldErrors.Check(udfKeyRegexp.MatchString(definition.Key), "key", "Start with a letter, then use only letters, digits, - and _.")
	fieldErrors.Check(definition.Type.Valid(), "type", "Choose a type.")
	fieldErrors.Check(definition.AppliesTo.Valid(), "appliesTo", "Choose where the field is shown.")
	if definition.Type == api.UDFDefTypeCode {
		options := *cmp.Or(definition.Options, new([]string))
		fieldErrors.Check(isInRange(len(options), 1, maxUDFOptionCount), "options", "Enter 1 to 1,000 choices, one on each line.")
		for _, option := range options {
			fieldErrors.Add("options", rules.DescribeTextViolation("longest choice", option, rules.MaxUDFValueLength))
		}
	}
	return fieldErrors
}
