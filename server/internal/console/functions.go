package console

import (
	"html/template"
	"strings"
	"time"

	"golang.org/x/text/language"
	"golang.org/x/text/message"
)

// templateFunctions are available to every page. Each with… function is a pipeline step on a Field.
var templateFunctions = template.FuncMap{
	"capitalize":     Capitalize,
	"splitAfter":     strings.SplitAfter,
	"formatCount":    FormatCount,
	"formatQuantity": FormatQuantity,
	"formatRate":     FormatRate,
	"formatDate":     func(date time.Time) string { return date.Format("2 Jan 2006") },
	"formatInstant": func(location *time.Location, instant time.Time) string {
		return instant.In(location).Format("2 Jan 2006, 15:04")
	},
	"withHint":         func(hint string, field Field) Field { field.Hint = hint; return field },
	"withType":         func(inputType string, field Field) Field { field.InputType = inputType; return field },
	"withInputMode":    func(inputMode string, field Field) Field { field.InputMode = inputMode; return field },
	"withAutocomplete": func(token string, field Field) Field { field.Autocomplete = token; return field },
	"withOptions":      func(options []Option, field Field) Field { field.Options = options; return field },
	"withReadOnly":     func(isReadOnly bool, field Field) Field { field.IsReadOnly = isReadOnly; return field },
}

// Capitalize returns an ASCII phrase with its first letter in upper case.
func Capitalize(phrase string) string {
	length := min(1, len(phrase))
	return strings.ToUpper(phrase[:length]) + phrase[length:]
}

// FormatRate pads a rate to at least two decimal places.
func FormatRate(rate string) string {
	if rate == "" {
		return ""
	}
	integer, fraction, _ := strings.Cut(rate, ".")
	return integer + "." + fraction + strings.Repeat("0", max(0, 2-len(fraction)))
}

// FormatCount returns count with thousands separators.
func FormatCount(count int) string {
	return message.NewPrinter(language.English).Sprintf("%d", count)
}

// FormatQuantity returns count followed by the matching form of a noun, as in "1,200 matters".
func FormatQuantity(count int, singular, plural string) string {
	if count == 1 {
		return "1 " + singular
	}
	return FormatCount(count) + " " + plural
}
