package peoplepages

import (
	"context"
	"fmt"
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/changes"
	"tenths/server/internal/console"
	"tenths/server/internal/firms"
	"tenths/server/internal/people"
	"tenths/server/internal/users"
)

var personPage = console.MustParsePage(templateFiles, nil, "templates/person.gohtml", "templates/status.gohtml")

var roleOptions = []console.Option{
	{Value: string(users.RoleTimekeeper), Label: "Timekeeper", Hint: "Records and releases their own time and expenses in the app."},
	{Value: string(users.RoleAdministrator), Label: "Administrator", Hint: "Also uses this console, and sees everyone’s released entries."},
}

type personView struct {
	// Person is nil for a new person.
	Person      *people.Person
	Form        console.Form
	RoleOptions []console.Option
	Firm        firms.Firm
}

func (h Handler) withPerson(next func(*gin.Context, *people.Person) error) gin.HandlerFunc {
	return console.HandleErrors(func(c *gin.Context) error {
		person, err := people.GetPerson(c.Request.Context(), h.DB, console.GetFirm(c).ID, console.ReadID(c, "id"), h.Clock.Now())
		if err != nil {
			return err
		}
		return next(c, &person)
	})
}

func showNewPerson(c *gin.Context) {
	renderPerson(c, http.StatusOK, nil, newProfileForm(users.User{Role: users.RoleTimekeeper}))
}

func showPerson(c *gin.Context, person *people.Person) error {
	renderPerson(c, http.StatusOK, person, newProfileForm(person.User))
	return nil
}

func (h Handler) submitNewPerson(c *gin.Context) error {
	form := console.ReadForm(c)
	invitation, err := h.People.AddPerson(c.Request.Context(), console.GetAuthor(c), readProfile(form))
	if err != nil {
		return renderRefusal(c, nil, form, err)
	}
	return h.inviteNewPerson(c, invitation)
}

func (h Handler) submitPerson(c *gin.Context, person *people.Person) error {
	form := console.ReadForm(c)
	if err := h.People.UpdatePerson(c.Request.Context(), console.GetAuthor(c), person.ID, readProfile(form)); err != nil {
		return renderRefusal(c, person, form, err)
	}
	console.Redirect(c, listPath, fmt.Sprintf("Saved %s.", form.Get("name")))
	return nil
}

// handleAction serves a button of a person's page. messageFormat takes the person's name.
func (h Handler) handleAction(action func(context.Context, changes.Author, uuid.UUID) error, messageFormat string) gin.HandlerFunc {
	return h.withPerson(func(c *gin.Context, person *people.Person) error {
		if err := action(c.Request.Context(), console.GetAuthor(c), person.ID); err != nil {
			return renderRefusal(c, person, newProfileForm(person.User), err)
		}
		console.Redirect(c, buildPersonPath(person.ID), fmt.Sprintf(messageFormat, person.Name))
		return nil
	})
}

func buildPersonPath(id uuid.UUID) string {
	return listPath + "/" + id.String()
}

func newProfileForm(user users.User) console.Form {
	return console.NewForm(url.Values{"name": {user.Name}, "email": {user.Email}, "role": {string(user.Role)}})
}

func readProfile(form console.Form) people.Profile {
	return people.Profile{Name: form.Get("name"), Email: form.Get("email"), Role: users.Role(form.Get("role"))}
}

// renderRefusal shows the form again with err. It returns an error that the form cannot show.
func renderRefusal(c *gin.Context, person *people.Person, form console.Form, err error) error {
	if apperror.GetReason(err) == api.ErrorReasonInvalidState {
		form.Alert = apperror.GetMessage(err)
	} else if !form.AddErrors(err) {
		return err
	}
	renderPerson(c, apperror.GetStatus(err), person, form)
	return nil
}

func renderPerson(c *gin.Context, status int, person *people.Person, form console.Form) {
	personPage.Render(c, status, personView{Person: person, Form: form, RoleOptions: roleOptions, Firm: console.GetFirm(c)})
}
