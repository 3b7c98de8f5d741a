package codepages

import (
	"cmp"
	"errors"
	"fmt"
	"net/url"
	"slices"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/codes"
	"tenths/server/internal/console"
)

var codePage = console.MustParsePage(templateFiles, nil, "templates/code.gohtml")

var outcomeByStatus = map[string]string{"open": "Reopened", "closed": "Closed"}

type codeView struct {
	section
	// Item is the zero Item for a new code.
	Item        codes.Item
	Form        console.Form
	TaskOptions []console.Option
}

func (h Handler) showNewCode(c *gin.Context, section section) error {
	return h.showCode(c, section, codes.Item{Code: codes.Code{IsBillable: true}, ClientNumber: c.Query("clientNumber")})
}

func (h Handler) submitNewCode(c *gin.Context, section section) error {
	return h.submitCode(c, section, codes.Item{})
}

func (h Handler) showCode(c *gin.Context, section section, item codes.Item) error {
	tasks, err := h.loadTasks(c, section)
	if err != nil {
		return err
	}
	form := console.NewForm(url.Values{
		"clientNumber": {item.ClientNumber}, "number": {item.Number}, "name": {item.Name}, "unitRate": {console.FormatRate(item.UnitRate)},
	})
	form.SetChecked("billable", item.IsBillable)
	form.SetChecked("requiresQuantity", item.RequiresQuantity)
	for _, task := range tasks {
		if slices.Contains(item.AllowedTaskIDs, task.ID) {
			form.Add("allowedTaskCodes", task.Number)
		}
	}
	renderCode(c, codeView{section: section, Item: item, Form: form}, tasks)
	return nil
}

func (h Handler) submitCode(c *gin.Context, section section, item codes.Item) error {
	form := console.ReadForm(c)
	isNew := item.ID == ""
	if !isNew {
		form.Set("clientNumber", item.ClientNumber)
		form.Set("number", item.Number)
	}
	_, err := h.Editor.UpsertCodes(c.Request.Context(), codes.Batch{
		FirmID: console.GetFirm(c).ID, Actor: console.GetActor(c), Type: section.Type,
		Inputs: []codes.Input{readInput(form, section.Type)}, IsCreateOnly: isNew, IsNameRequired: true,
	})
	if inputErrors, isInputErrors := errors.AsType[codes.InputErrors](err); isInputErrors {
		return h.renderRefusedCode(c, codeView{section: section, Item: item, Form: form}, inputErrors)
	}
	if err != nil {
		return err
	}
	item.ClientNumber, item.Number = form.Get("clientNumber"), form.Get("number")
	outcome := cmp.Or(outcomeByStatus[form.Get("status")], "Saved")
	console.Redirect(c, section.Path, fmt.Sprintf("%s %s %s.", outcome, section.Nouns.Singular, item.FormatNumber()))
	return nil
}

func readInput(form console.Form, codeType codes.Type) codes.Input {
	input := codes.Input{Number: form.Get("number"), Name: form.Get("name"), IsOpen: isOpenByStatus[form.Get("status")]}
	switch codeType {
	case codes.TypeMatters:
		input.ClientNumber = form.Get("clientNumber")
		input.IsBillable = new(form.Has("billable"))
		input.AllowedTaskCodes = new(form.Values["allowedTaskCodes"])
	case codes.TypeExpenseCodes:
		input.UnitRate = new(form.GetDecimal("unitRate"))
		input.RequiresQuantity = new(form.Has("requiresQuantity"))
	}
	return input
}

func (h Handler) renderRefusedCode(c *gin.Context, view codeView, inputErrors codes.InputErrors) error {
	tasks, err := h.loadTasks(c, view.section)
	if err != nil {
		return err
	}
	for _, inputError := range inputErrors {
		view.Form.Errors.Add(string(inputError.Field), inputError.Message)
	}
	renderCode(c, view, tasks)
	return nil
}

func (h Handler) loadTasks(c *gin.Context, section section) ([]codes.Item, error) {
	if section.Type != codes.TypeMatters {
		return nil, nil
	}
	return codes.ListAllItems(c.Request.Context(), h.DB, console.GetFirm(c).ID, codes.TypeTasks)
}

// renderCode lists the allowed tasks first, so that they are visible without scrolling.
func renderCode(c *gin.Context, view codeView, tasks []codes.Item) {
	var allowedOptions, otherOptions []console.Option
	for _, task := range tasks {
		option := console.Option{Value: task.Number, Label: task.Number + " · " + task.Name}
		if slices.Contains(view.Form.Values["allowedTaskCodes"], task.Number) {
			allowedOptions = append(allowedOptions, option)
		} else if task.IsOpen {
			otherOptions = append(otherOptions, option)
		}
	}
	view.TaskOptions = slices.Concat(allowedOptions, otherOptions)
	codePage.Render(c, view.Form.GetStatus(), view)
}
