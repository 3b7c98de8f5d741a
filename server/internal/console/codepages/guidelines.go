package codepages

import (
	"slices"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/codes"
	"tenths/server/internal/console"
	"tenths/server/internal/firms"
)

var guidelinesPage = console.MustParsePage(templateFiles, nil, "templates/guidelines.gohtml")

type guidelinesView struct {
	Client         codes.Item
	Firm           firms.Firm
	Form           console.Form
	ExpenseCodes   []codes.Item
	WarningOptions []console.Option
}

func (h Handler) showGuidelines(c *gin.Context, client codes.Item) error {
	return h.renderGuidelines(c, client, newGuidelinesForm(client.Guidelines))
}

func (h Handler) submitGuidelines(c *gin.Context, client codes.Item) error {
	form := console.ReadForm(c)
	err := h.Editor.SetGuidelines(c.Request.Context(), console.GetAuthor(c), console.ReadID(c, "id"), readGuidelines(form))
	if form.AddErrors(err) {
		return h.renderGuidelines(c, client, form)
	}
	if err != nil {
		return err
	}
	redirectToClient(c, client, "Saved the billing guidelines.")
	return nil
}

func (h Handler) submitGuidelinesRemoval(c *gin.Context, client codes.Item) error {
	if err := h.Editor.SetGuidelines(c.Request.Context(), console.GetAuthor(c), console.ReadID(c, "id"), nil); err != nil {
		return err
	}
	redirectToClient(c, client, "Removed the billing guidelines.")
	return nil
}

func redirectToClient(c *gin.Context, client codes.Item, message string) {
	console.Redirect(c, buildListPath(codes.TypeClients)+"/"+client.ID, message)
}

func (h Handler) renderGuidelines(c *gin.Context, client codes.Item, form console.Form) error {
	firm := console.GetFirm(c)
	expenseCodes, err := codes.ListAllItems(c.Request.Context(), h.DB, firm.ID, codes.TypeExpenseCodes)
	if err != nil {
		return err
	}
	// Codes with a rule come first, so that they are visible without scrolling.
	var restrictedCodes, otherCodes []codes.Item
	for _, code := range expenseCodes {
		if form.Get(rateCapPrefix+code.ID) != "" || slices.Contains(form.Values["prohibitedExpenseCodeIds"], code.ID) {
			restrictedCodes = append(restrictedCodes, code)
		} else {
			otherCodes = append(otherCodes, code)
		}
	}
	guidelinesPage.Render(c, form.GetStatus(), guidelinesView{client, firm, form, slices.Concat(restrictedCodes, otherCodes), console.WarningOptions})
	return nil
}
