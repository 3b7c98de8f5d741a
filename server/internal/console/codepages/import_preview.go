package codepages

import (
	"fmt"
	"net/http"
	"net/url"
	"slices"
	"strconv"
	"strings"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/codes"
	"tenths/server/internal/console"
	"tenths/server/internal/imports"
)

const (
	maxPreviewRowCount   = 10
	maxPreviewErrorCount = 100
)

var previewPage = console.MustParsePage(templateFiles, map[string]any{"formatField": formatField}, "templates/import_preview.gohtml")

type previewView struct {
	section
	imports.Report
	FileName      string
	Columns       []imports.Column
	MappingForm   console.Form
	HeaderOptions []console.Option
	SampleInputs  []codes.Input
	FirstErrors   codes.InputErrors
}

func (h Handler) withUpload(next func(*gin.Context, section, imports.Upload) error) gin.HandlerFunc {
	return withFileErrors(func(c *gin.Context, section section) error {
		upload, err := h.Uploads.GetUpload(c.Request.Context(), console.GetFirm(c).ID, section.Type, console.ReadID(c, "id"))
		if err != nil {
			return err
		}
		return next(c, section, upload)
	})
}

func (h Handler) showPreview(c *gin.Context, section section, upload imports.Upload) error {
	request := buildRequest(c, upload)
	request.IsDryRun = true
	report, err := h.Imports.ImportFile(c.Request.Context(), request)
	if err != nil {
		return err
	}
	previewPage.Render(c, http.StatusOK, newPreviewView(section, upload, report))
	return nil
}

func (h Handler) submitImport(c *gin.Context, section section, upload imports.Upload) error {
	report, err := h.Imports.ImportFile(c.Request.Context(), buildRequest(c, upload))
	if err != nil {
		return err
	}
	if len(report.Errors) > 0 {
		previewPage.Render(c, http.StatusBadRequest, newPreviewView(section, upload, report))
		return nil
	}
	// The import is committed, so a failure here is only logged. The upload then expires by itself.
	if err := h.Uploads.DeleteUpload(c.Request.Context(), upload); err != nil {
		_ = c.Error(err)
	}
	console.Redirect(c, section.Path, fmt.Sprintf("Imported %s: %s.", section.Nouns.Plural, report.Result))
	return nil
}

func buildRequest(c *gin.Context, upload imports.Upload) imports.Request {
	request := imports.Request{
		Author: console.GetAuthor(c), Type: upload.CodeType, FileName: upload.FileName,
		Content: upload.Content, Currency: console.GetFirm(c).Currency,
	}
	if form := console.ReadForm(c); form.Has(string(codes.FieldNumber)) {
		request.Mapping = imports.Mapping{}
		for _, column := range imports.ListColumns(upload.CodeType) {
			if index := form.GetInteger(string(column.Field)); index >= 0 {
				request.Mapping[column.Field] = index
			}
		}
	}
	return request
}

func newPreviewView(section section, upload imports.Upload, report imports.Report) previewView {
	view := previewView{
		section:       section,
		Report:        report,
		FileName:      upload.FileName,
		Columns:       imports.ListColumns(section.Type),
		MappingForm:   console.NewForm(url.Values{}),
		HeaderOptions: []console.Option{{Label: "Not imported"}},
		SampleInputs:  selectSampleInputs(report.Inputs),
		FirstErrors:   report.Errors[:min(len(report.Errors), maxPreviewErrorCount)],
	}
	for field, index := range report.Mapping {
		view.MappingForm.Set(string(field), strconv.Itoa(index))
	}
	for index, header := range report.Header {
		view.HeaderOptions = append(view.HeaderOptions, console.Option{Value: strconv.Itoa(index), Label: fmt.Sprintf("%d · %.40s", index+1, header)})
	}
	return view
}

// selectSampleInputs includes the last rows, because a report's footer can be read as a code.
func selectSampleInputs(inputs []codes.Input) []codes.Input {
	if len(inputs) <= maxPreviewRowCount {
		return inputs
	}
	return slices.Concat(inputs[:maxPreviewRowCount/2], inputs[len(inputs)-maxPreviewRowCount/2:])
}

// formatField returns one parsed value as the preview shows it.
func formatField(input codes.Input, field codes.Field) string {
	switch field {
	case codes.FieldClientNumber:
		return input.ClientNumber
	case codes.FieldClientName:
		return input.ClientName
	case codes.FieldNumber:
		return input.Number
	case codes.FieldName:
		return input.Name
	case codes.FieldOpen:
		return formatBoolean(input.IsOpen, "Open", "Closed")
	case codes.FieldBillable:
		return formatBoolean(input.IsBillable, "Yes", "No")
	case codes.FieldRequiresQuantity:
		return formatBoolean(input.RequiresQuantity, "Yes", "No")
	case codes.FieldAllowedTaskCodes:
		return strings.Join(*input.AllowedTaskCodes, ", ")
	default:
		return *input.UnitRate
	}
}

func formatBoolean(value *bool, trueText, falseText string) string {
	switch {
	case value == nil:
		return ""
	case *value:
		return trueText
	}
	return falseText
}
