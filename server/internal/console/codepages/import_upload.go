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

// maxUploadBytes leaves room for the multipart headers around the largest file.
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
	Form                            console.Form
	Columns                         []imports.Column
	HintByField                     map[codes.Field]string
	MaxBytes, MaxMegabytes, MaxRows int
	SizeError                       error
}

func showUpload(c *gin.Context, section section) {
	uploadPage.Render(c, http.StatusOK, newUploadView(section))
}

func newUploadView(section section) uploadView {
	return uploadView{
		section: section, Form: console.NewForm(url.Values{}), Columns: imports.ListColumns(section.Type), HintByField: columnHintByField,
		MaxBytes: imports.MaxFileBytes, MaxMegabytes: imports.MaxFileMegabytes, MaxRows: imports.MaxRowCount,
		SizeError: imports.ErrFileTooLarge,
	}
}

// renderFileError shows an error that concerns the whole file beside the file field.
func renderFileError(c *gin.Context, section section, err error) {
	if apperror.GetReason(err) == api.ErrorReasonInternal {
		console.RenderError(c, err)
		return
	}
	view := newUploadView(section)
	view.Form.Errors.Add("file", apperror.GetMessage(err))
	uploadPage.Render(c, apperror.GetStatus(err), view)
}

func (h Handler) submitUpload(c *gin.Context, section section) {
	upload, err := readUpload(c, section)
	if err == nil {
		upload.ID, err = h.Uploads.SaveUpload(c.Request.Context(), upload)
	}
	if err != nil {
		renderFileError(c, section, err)
		return
	}
	c.Redirect(http.StatusSeeOther, section.Path+"/import/"+upload.ID.String())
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
