package settingspages

import (
	"net/http"
	"net/url"
	"strings"

	"github.com/gin-gonic/gin"

	"tenths/server/api"
	"tenths/server/internal/console"
	"tenths/server/internal/settings"
)

var (
	fieldsPage = console.MustParsePage(templateFiles, nil, "templates/fields.gohtml")
	fieldPage  = console.MustParsePage(templateFiles, nil, "templates/field.gohtml")
)

type fieldOptions struct {
	TypeOptions, AppliesToOptions []console.Option
}

var allFieldOptions = fieldOptions{
	TypeOptions:      buildOptions(settings.LabelByUDFType, api.UDFDefTypeText, api.UDFDefTypeNumber, api.UDFDefTypeCode),
	AppliesToOptions: buildOptions(settings.LabelByUDFAppliesTo, api.UDFDefAppliesToBoth, api.UDFDefAppliesToTime, api.UDFDefAppliesToExpense),
}

func buildOptions[Value ~string](labelByValue map[Value]string, values ...Value) []console.Option {
	options := make([]console.Option, len(values))
	for index, value := range values {
		options[index] = console.Option{Value: string(value), Label: labelByValue[value]}
	}
	return options
}

type fieldsView struct {
	fieldOptions
	Tabs        []console.Tab
	Definitions []api.UDFDef
	IsReadOnly  bool
}

type fieldView struct {
	fieldOptions
	// Key is empty for a new field.
	Key        string
	Form       console.Form
	IsReadOnly bool
}

func showFields(c *gin.Context) {
	firm := console.GetFirm(c)
	fieldsPage.Render(c, http.StatusOK, fieldsView{allFieldOptions, buildTabs(fieldsPath), firm.UDFDefs, !firm.LicenceActive})
}

func showNewField(c *gin.Context) {
	renderField(c, newFieldForm(api.UDFDef{Type: api.UDFDefTypeText, AppliesTo: api.UDFDefAppliesToBoth}))
}

func showField(c *gin.Context) error {
	definitions := console.GetFirm(c).UDFDefs
	index := settings.FindUDFIndex(definitions, c.Param("key"))
	if index < 0 {
		return settings.ErrUDFNotFound
	}
	renderField(c, newFieldForm(definitions[index]))
	return nil
}

func (h Handler) submitNewField(c *gin.Context) error {
	form := console.ReadForm(c)
	return respondToSave(c, form, h.Editor.AddUDF(c.Request.Context(), console.GetAuthor(c), readDefinition(form)))
}

func (h Handler) submitField(c *gin.Context) error {
	form := console.ReadForm(c)
	form.Set("key", c.Param("key"))
	return respondToSave(c, form, h.Editor.UpdateUDF(c.Request.Context(), console.GetAuthor(c), readDefinition(form)))
}

func (h Handler) submitFieldRemoval(c *gin.Context) error {
	if err := h.Editor.RemoveUDF(c.Request.Context(), console.GetAuthor(c), c.Param("key")); err != nil {
		return err
	}
	console.Redirect(c, fieldsPath, "Removed the field.")
	return nil
}

func respondToSave(c *gin.Context, form console.Form, err error) error {
	if form.AddErrors(err) {
		renderField(c, form)
		return nil
	}
	if err != nil {
		return err
	}
	console.Redirect(c, fieldsPath, "Saved "+form.Get("label")+".")
	return nil
}

func renderField(c *gin.Context, form console.Form) {
	fieldPage.Render(c, form.GetStatus(), fieldView{allFieldOptions, c.Param("key"), form, !console.GetFirm(c).LicenceActive})
}

func newFieldForm(definition api.UDFDef) console.Form {
	form := console.NewForm(url.Values{
		"key": {definition.Key}, "label": {definition.Label}, "type": {string(definition.Type)}, "appliesTo": {string(definition.AppliesTo)},
	})
	form.SetChecked("required", definition.Required)
	if definition.Options != nil {
		form.Set("options", strings.Join(*definition.Options, "\n"))
	}
	return form
}

func readDefinition(form console.Form) api.UDFDef {
	definition := api.UDFDef{
		Key:       form.Get("key"),
		Label:     form.Get("label"),
		Type:      api.UDFDefType(form.Get("type")),
		AppliesTo: api.UDFDefAppliesTo(form.Get("appliesTo")),
		Required:  form.Has("required"),
	}
	if definition.Type == api.UDFDefTypeCode {
		definition.Options = new(form.GetLines("options"))
	}
	return definition
}
