package peoplepages

import (
	"errors"
	"fmt"
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/auth"
	"tenths/server/internal/console"
	"tenths/server/internal/passwordlinks"
	"tenths/server/internal/users"
	"tenths/server/internal/web"
)

var (
	setPasswordPage = console.MustParsePublicPage(templateFiles, "templates/set_password.gohtml")
	passwordSetPage = console.MustParsePublicPage(templateFiles, "templates/password_set.gohtml")
)

var invalidLinkMessage = web.Message{
	Title: "This link no longer works",
	Text:  "It has expired, or has already been used or replaced.",
	Link:  web.Link{Label: "Get a new link", URL: console.ResetPath + "?" + console.StandaloneParameter},
}

// PasswordHandler serves the page that a set-password link opens. The link is its only credential.
type PasswordHandler struct {
	Links *passwordlinks.Service
}

type setPasswordView struct {
	User      users.User
	Form      console.Form
	MinLength int
}

// RegisterRoutes adds the GET route to pages, and the POST route to forms, which must parse the body.
// The form posts to its own URL, query included.
func (h PasswordHandler) RegisterRoutes(pages, forms gin.IRoutes) {
	pages.GET(passwordlinks.PagePath, h.withLink(func(c *gin.Context, view setPasswordView) {
		setPasswordPage.Render(c, http.StatusOK, view)
	}))
	forms.POST(passwordlinks.PagePath, h.withLink(h.submitPassword))
}

func (h PasswordHandler) withLink(next func(*gin.Context, setPasswordView)) gin.HandlerFunc {
	return func(c *gin.Context) {
		// The page's own address holds the token, so its requests for assets must not name it.
		c.Header("Referrer-Policy", "strict-origin")
		user, err := h.Links.GetUser(c.Request.Context(), c.Query("token"))
		if err != nil {
			renderLinkError(c, user.FirmID, err)
			return
		}
		next(c, setPasswordView{User: user, Form: console.NewForm(url.Values{}), MinLength: users.MinPasswordLength})
	}
}

func (h PasswordHandler) submitPassword(c *gin.Context, view setPasswordView) {
	password := c.PostForm("password")
	err := h.Links.SetPassword(c.Request.Context(), c.Query("token"), password)
	switch {
	case apperror.GetReason(err) == api.ErrorReasonInvalidRequest:
		view.Form.Errors.Check(len(password) <= users.MaxPasswordBytes, "password", "That password is too long. Choose a shorter one.")
		view.Form.Errors.Add("password", fmt.Sprintf("That password is too short. Use at least %d characters.", view.MinLength))
		setPasswordPage.Render(c, http.StatusBadRequest, view)
	case err != nil:
		renderLinkError(c, view.User.FirmID, err)
	default:
		passwordSetPage.Render(c, http.StatusOK, view.User)
	}
}

func renderLinkError(c *gin.Context, firmID string, err error) {
	switch {
	case errors.Is(err, passwordlinks.ErrInvalidLink):
		web.RenderError(c, err, invalidLinkMessage)
	case errors.Is(err, auth.ErrPasswordsDisabled):
		web.RenderError(c, err, web.Message{
			Title: "Your firm uses single sign-on",
			Text:  "You don’t need a password. Open the Tenths app, enter the firm identifier “" + firmID + "” and use your usual work account.",
		})
	default:
		web.RenderUnexpectedError(c, err)
	}
}
