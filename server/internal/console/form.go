package console

import (
	"errors"
	"net/http"
	"net/url"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/apperror"
	"tenths/server/internal/rules"
)

var ambiguousCommaPattern = regexp.MustCompile(`^[1-9]\d{0,2},\d{3}$`)

// Form holds a form's values as typed, so that a refused form is shown again unchanged.
type Form struct {
	url.Values
	Errors apperror.FieldErrors
	// Alert is an error that belongs to no single field.
	Alert string
}

// Field is the argument of the field partials in templates/partials/form.gohtml.
type Field struct {
	Name, Label, Hint, Error string
	Value                    string
	Values                   []string
	InputType, InputMode     string
	Autocomplete             string
	Options                  []Option
	IsReadOnly               bool
}

// Option is one choice of a select, or of a group of checkboxes or radio buttons.
type Option struct {
	Value, Label, Hint string
}

// NewForm returns a form with initial values and no errors.
func NewForm(values url.Values) Form {
	return Form{Values: values, Errors: apperror.FieldErrors{}}
}

// ReadForm returns the form that web.ParseForm parsed, or the query parameters of a GET. Each value is sanitised.
func ReadForm(c *gin.Context) Form {
	submitted := c.Request.PostForm
	if c.Request.Method == http.MethodGet {
		submitted = c.Request.URL.Query()
	}
	form := NewForm(url.Values{})
	for name, values := range submitted {
		for _, value := range values {
			form.Add(name, SanitizeText(value))
		}
	}
	return form
}

// SanitizeText trims value, and removes the bytes that PostgreSQL cannot store.
func SanitizeText(value string) string {
	return strings.TrimSpace(strings.ReplaceAll(strings.ToValidUTF8(value, ""), "\x00", ""))
}

// AddErrors copies the field errors in err to the form. It returns false for any other error.
func (f Form) AddErrors(err error) bool {
	fieldErrors, isFieldErrors := errors.AsType[apperror.FieldErrors](err)
	for name, message := range fieldErrors {
		f.Errors.Add(name, message)
	}
	return isFieldErrors
}

// SetChecked sets the initial state of the checkbox name. Has reads it.
func (f Form) SetChecked(name string, isChecked bool) {
	if isChecked {
		f.Set(name, "on")
	}
}

// GetInteger returns the field name as an integer. Any other text gives -1, so that the
// range check that follows reports it with the field's one message.
func (f Form) GetInteger(name string) int {
	value, err := strconv.Atoi(f.Get(name))
	if err != nil {
		return -1
	}
	return value
}

// GetDecimal returns the field name with .5 and 0,5 rewritten as 0.5. It does not validate the text.
// 1,250 is unchanged, because its comma can be either separator.
func (f Form) GetDecimal(name string) string {
	text := f.Get(name)
	if !ambiguousCommaPattern.MatchString(text) {
		text = strings.Replace(text, ",", ".", 1)
	}
	if strings.HasPrefix(text, ".") {
		return "0" + text
	}
	return text
}

// ReadWorkDate returns nil for an empty field, and for an invalid one, whose error it adds to the form.
func (f Form) ReadWorkDate(name string) *time.Time {
	if f.Get(name) == "" {
		return nil
	}
	date, violation := rules.ParseWorkDate(f.Get(name))
	if violation != nil {
		f.Errors.Add(name, "Enter a date from 2000 to 2099.")
		return nil
	}
	return &date
}

// CheckDateOrder adds an error to the field "to" if to precedes from. A nil date is unbounded.
func (f Form) CheckDateOrder(from, to *time.Time) {
	f.Errors.Check(from == nil || to == nil || !to.Before(*from), "to", "Enter the From date or a later one.")
}

// GetLines returns the distinct non-empty lines of the field name.
func (f Form) GetLines(name string) []string {
	var lines []string
	isSeen := map[string]bool{"": true}
	for line := range strings.Lines(f.Get(name)) {
		if line = strings.TrimSpace(line); !isSeen[line] {
			lines, isSeen[line] = append(lines, line), true
		}
	}
	return lines
}

// GetStatus returns the HTTP status with which to show the form.
func (f Form) GetStatus() int {
	if len(f.Errors) > 0 || f.Alert != "" {
		return http.StatusBadRequest
	}
	return http.StatusOK
}

// BuildField returns the field name with its value and error.
func (f Form) BuildField(name, label string) Field {
	return Field{Name: name, Label: label, Value: f.Get(name), Values: f.Values[name], Error: f.Errors[name], InputType: "text"}
}

// HasValue reports whether value is selected.
func (f Field) HasValue(value string) bool {
	return slices.Contains(f.Values, value)
}
