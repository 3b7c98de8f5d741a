package console

import (
	"errors"
	"net/http"
	"net/url"
	"slices"
	"strings"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/apperror"
)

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

// ReadForm returns the posted form, or the query parameters of a GET. Values are trimmed, and
// bytes that PostgreSQL cannot store are removed.
func ReadForm(c *gin.Context) Form {
	submitted := c.Request.PostForm
	if c.Request.Method == http.MethodGet {
		submitted = c.Request.URL.Query()
	}
	form := NewForm(url.Values{})
	for name, values := range submitted {
		for _, value := range values {
			form.Add(name, strings.TrimSpace(strings.ReplaceAll(strings.ToValidUTF8(value, ""), "\x00", "")))
		}
	}
	return form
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

// BuildField returns the field name with its value and error.
func (f Form) BuildField(name, label string) Field {
	return Field{Name: name, Label: label, Value: f.Get(name), Values: f.Values[name], Error: f.Errors[name], InputType: "text"}
}

// HasValue reports whether value is selected.
func (f Field) HasValue(value string) bool {
	return slices.Contains(f.Values, value)
}
