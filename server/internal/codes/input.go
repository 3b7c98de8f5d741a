package codes

// Input creates or updates one code of any type. It is matched by Number, and a matter also by
// ClientNumber. An empty Name or a nil field keeps the stored value, or takes the default in a new code.
type Input struct {
	// RowNumber identifies the input in errors.
	RowNumber    int    `json:"-"`
	ClientNumber string `json:"clientNumber,omitempty"`
	// ClientName creates or renames a matter's client.
	ClientName string `json:"clientName,omitempty"`
	// Number and Name are the code and label of a task, activity code or expense code.
	Number           string    `json:"number"`
	Name             string    `json:"name,omitempty"`
	IsOpen           *bool     `json:"open,omitempty"`
	IsBillable       *bool     `json:"billable,omitempty"`
	AllowedTaskCodes *[]string `json:"allowedTaskCodes,omitempty"`
	// An empty UnitRate removes the rate.
	UnitRate         *string `json:"unitRate,omitempty"`
	RequiresQuantity *bool   `json:"requiresQuantity,omitempty"`
}

// Field is the JSON name of a field of Input.
type Field string

// The fields of Input.
const (
	FieldClientNumber     Field = "clientNumber"
	FieldClientName       Field = "clientName"
	FieldNumber           Field = "number"
	FieldName             Field = "name"
	FieldOpen             Field = "open"
	FieldBillable         Field = "billable"
	FieldAllowedTaskCodes Field = "allowedTaskCodes"
	FieldUnitRate         Field = "unitRate"
	FieldRequiresQuantity Field = "requiresQuantity"
)
