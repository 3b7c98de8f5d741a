package codepages

import (
	"errors"
	"fmt"
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/codes"
	"tenths/server/internal/console"
	"tenths/server/internal/imports"
)

// maxUploadBytes adds 64 KiB for the multipart headers to the file size limit.
const maxUploadBytes = imports.MaxFileBytes + 64<<10

var uploadPage = console.MustParsePage(templateFiles, nil, "templates/import_upload.gohtml")

var errNoFile = apperror.New(api.ErrorReasonInvalidRequest, "Choose a CSV or XLSX file.")

var columnHintByField = map[codes.Field]string{
	codes.FieldClientNumber:     "The client that the matter belongs to.",
	codes.FieldClientName:       "Adds the client if it is new, and renames it if the name differs.",
	codes.FieldNumber:           "Rows are matched by this. Leading zeros are kept.",
	codes.FieldName:             "Needed for each new row.",
	codes.FieldOpen:             "Open or Closed.",
	codes.FieldBillable:         "Yes or No.",
	codes.FieldAllowedTaskCodes: "Task codes such as L110; L120. An empty cell allows every task.",
	codes.FieldUnitRate:         "A figure such as 0.655 or 0,655. An empty cell removes the rate.",
	codes.FieldRequiresQuantity: "Yes or No.",
}

type uploadView struct {
	section
	Form                                console.Form
	Columns                             []imports.Column
	HintByField                         map[codes.Field]string
	MaxBytes, MaxMegabytes, MaxRowCount int
	SizeError                           error
}

func showUpload(c *gin.Context, section section) error {
	uploadPage.Render(c, http.StatusOK, newUploadView(section))
	return nil
}

func newUploadView(section section) uploadView {
	return uploadView{
		section: section, Form: console.NewForm(url.Values{}), Columns: imports.ListColumns(section.Type), HintByField: columnHintByField,
		MaxBytes: imports.MaxFileBytes, MaxMegabytes: imports.MaxFileMegabytes, MaxRowCount: imports.MaxRowCount,
		SizeError: imports.ErrFileTooLarge,
	}
}

// withFileErrors shows an error that concerns the whole file beside the file field.
func withFileErrors(next func(*gin.Context, section) error) gin.HandlerFunc {
	return withSection(func(c *gin.Context, section section) error {
		err := next(c, section)
		if err == nil || apperror.GetReason(err) == api.ErrorReasonInternal {
			return err
		}
		view := newUploadView(section)
		view.Form.Errors.Add("file", apperror.GetMessage(err))
		uploadPage.Render(c, apperror.GetStatus(err), view)
		return nil
	})
}

func (h Handler) submitUpload(c *gin.Context, section section) error {
	upload, err := readUpload(c, section)
	if err != nil {
		return err
	}
	id, err := h.Uploads.SaveUpload(c.Request.Context(), upload)
	if err != nil {
		return err
	}
	c.Redirect(http.StatusSeeOther, section.Path+"/import/"+id.String())
	return nil
}

func readUpload(c *gin.Context, section section) (imports.Upload, error) {
	if c.Request.ContentLength > maxUploadBytes {
		return imports.Upload{}, imports.ErrFileTooLarge
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxUploadBytes)
	file, header, err := c.Request.FormFile("file")
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return imports.Upload{}, imports.ErrFileTooLarge
	}
	if err != nil {
		return imports.Upload{}, errNoFile
	}
	defer file.Close()
	content, err := imports.ReadContent(file)
	fileName := fmt.Sprintf("%.200s", console.SanitizeText(header.Filename))
	return imports.Upload{FirmID: console.GetFirm(c).ID, CodeType: section.Type, FileName: fileName, Content: content}, err
}
