package billingpages

import (
	"errors"
	"fmt"
	"mime"
	"net/http"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/auth"
	"tenths/server/internal/console"
	"tenths/server/internal/exports"
	"tenths/server/internal/overview"
)

var exportsPage = mustParsePage("exports*.gohtml")

type exportsView struct {
	Currency   string
	Location   *time.Location
	Pending    exports.Pending
	Unreleased []overview.UnreleasedWork
	Form       console.Form
	List       console.List
	Batches    []exports.Batch
}

func (h Handler) showExports(c *gin.Context) error {
	return h.renderExports(c, http.StatusOK, exportsView{List: console.ReadList(c)})
}

func (h Handler) renderExports(c *gin.Context, status int, view exportsView) (err error) {
	ctx, firm := c.Request.Context(), console.GetFirm(c)
	view.Currency = firm.Currency
	if view.Location, err = firm.LoadLocation(); err != nil {
		return err
	}
	if view.Pending, err = h.Exports.SumPending(ctx, firm.ID); err != nil {
		return err
	}
	today, err := h.getToday(c)
	if err != nil {
		return err
	}
	if view.Unreleased, err = h.Overview.ListUnreleasedWork(ctx, firm.ID, today); err != nil {
		return err
	}
	if view.Batches, view.List.TotalCount, err = h.Exports.SearchBatches(ctx, firm.ID, view.List.Query); err != nil {
		return err
	}
	exportsPage.Render(c, status, view)
	return nil
}

func (h Handler) submitBatch(c *gin.Context) error {
	principal := auth.GetPrincipal(c.Request.Context())
	view := exportsView{Form: console.ReadForm(c), List: newUnfilteredList(c)}
	throughDate := view.Form.ReadWorkDate("throughDate")
	if len(view.Form.Errors) > 0 {
		return h.renderExports(c, http.StatusBadRequest, view)
	}
	batch, err := h.Exports.CreateBatch(c.Request.Context(), exports.BatchRequest{
		Firm:        principal.Firm,
		Actor:       console.GetActor(c),
		CreatedBy:   principal.User.Name,
		ThroughDate: throughDate,
	})
	if errors.Is(err, exports.ErrNothingToExport) {
		view.Form.Alert = "No batch was created: every released entry for those dates is already in a batch."
		return h.renderExports(c, http.StatusConflict, view)
	}
	if err != nil {
		return err
	}
	console.Redirect(c, view.List.Path, fmt.Sprintf("Batch %d is ready to download.", batch.Number))
	return nil
}

func (h Handler) downloadBatch(c *gin.Context) error {
	ctx := c.Request.Context()
	number, err := strconv.ParseInt(c.Param("number"), 10, 32)
	if err != nil {
		return console.ErrPageNotFound
	}
	batch, err := h.Exports.GetBatch(ctx, console.GetFirm(c).ID, int32(number))
	if err != nil {
		return err
	}
	file, err := h.Exports.OpenFile(ctx, batch, exports.Format(c.Param("format")), console.GetActor(c))
	if err != nil {
		return err
	}
	c.Header("Content-Type", file.ContentType)
	c.Header("Content-Disposition", mime.FormatMediaType("attachment", map[string]string{"filename": file.Name}))
	if err := file.WriteContent(c.Writer); err != nil {
		// Status 200 is already sent. An expired deadline aborts the response, so that the browser
		// reports a failed download instead of saving a file with rows missing.
		_ = c.Error(errors.Join(err, http.NewResponseController(c.Writer).SetWriteDeadline(time.Unix(1, 0))))
	}
	return nil
}
