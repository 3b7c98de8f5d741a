package audit

import (
	"cmp"
	"fmt"
	"reflect"
)

// Difference is one changed field, in an administrator's words. Old and New are both empty for a
// field whose values are too long to record.
type Difference struct {
	Label string `json:"label"`
	Old   string `json:"old"`
	New   string `json:"new"`
}

// Differences is the "differences" value of an event's Details.
type Differences []Difference

// Compare records the field label with both values, if they differ.
func (d *Differences) Compare(label string, oldValue, newValue any) {
	if oldText, newText := formatValue(oldValue), formatValue(newValue); oldText != newText {
		*d = append(*d, Difference{Label: label, Old: cmp.Or(oldText, "none"), New: cmp.Or(newText, "none")})
	}
}

// CompareWithoutValues records only the field label, if two collections of strings differ.
// They are compared as text, so that a nil collection equals an empty one.
func (d *Differences) CompareWithoutValues(label string, oldValue, newValue any) {
	if fmt.Sprintf("%q", oldValue) != fmt.Sprintf("%q", newValue) {
		*d = append(*d, Difference{Label: label})
	}
}

func formatValue(value any) string {
	dereferenced := reflect.Indirect(reflect.ValueOf(value))
	switch {
	case !dereferenced.IsValid():
		return ""
	case value == true:
		return "yes"
	case value == false:
		return "no"
	}
	return fmt.Sprint(dereferenced)
}
