package signin

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/auth"
	"tenths/server/internal/console"
	"tenths/server/internal/firms"
	"tenths/server/internal/web"
)

var resetPage = console.MustParsePublicPage(templateFiles, "templates/reset_password.gohtml")

var (
	mailDisabledMessage = web.Message{
		Title: "Ask your administrator for a link",
		Text:  "This server isn’t set up to send email. An administrator at your firm can give you a link to set a new password.",
	}
	passwordsDisabledMessage = web.Message{
		Title: "Your firm uses single sign-on",
		Text:  "You have no Tenths password to reset. Sign in with your usual work account.",
	}
)

// resetAlertByReason holds the failures after which the form is shown again.
var resetAlertByReason = map[api.ErrorReason]string{
	api.ErrorReasonRateLimited: "Too many requests. Use a link that you’ve already received, or try again in an hour.",
	api.ErrorReasonUnavailable: "Tenths can’t send email right now. Try again later, or ask your administrator for a link.",
}

type resetView struct {
	// IsFirmKnown is false on the console's page, whose form asks for the firm.
	IsFirmKnown bool
	Form        console.Form
	SignInPath  string
}

func showAppReset(c *gin.Context, _ AuthorizationRequest, _ firms.Firm) {
	view := resetView{IsFirmKnown: true, SignInPath: web.AppendQuery(c, appSignInPath)}
	resetPage.Render(c, http.StatusOK, view)
}

func (h PageHandler) submitAppReset(c *gin.Context, _ AuthorizationRequest, firm firms.Firm) {
	view := resetView{IsFirmKnown: true, Form: console.ReadForm(c), SignInPath: web.AppendQuery(c, appSignInPath)}
	renderResetResult(c, view, h.Resets.RequestReset(c.Request.Context(), firm, view.Form.Get("email"), c.ClientIP()))
}

func showConsoleReset(c *gin.Context) {
	resetPage.Render(c, http.StatusOK, resetView{Form: console.NewFirmForm(c), SignInPath: buildReturnPath(c, console.SignInPath)})
}

func (h PageHandler) submitConsoleReset(c *gin.Context) {
	view := resetView{Form: console.ReadForm(c), SignInPath: buildReturnPath(c, console.SignInPath)}
	firm, err := h.Console.FindFirm(c, view.Form)
	if err == nil {
		err = h.Resets.RequestReset(c.Request.Context(), firm, view.Form.Get("email"), c.ClientIP())
	}
	renderResetResult(c, view, err)
}

// requireMail replaces a reset page with an explanation if the server cannot send mail.
func (h PageHandler) requireMail(signInPath string) gin.HandlerFunc {
	return func(c *gin.Context) {
		if !h.Resets.Mail.IsEnabled() {
			c.Abort()
			renderOutcome(c, http.StatusOK, mailDisabledMessage, buildReturnPath(c, signInPath))
		}
	}
}

// buildReturnPath returns signInPath with the request's query, or "" if the query has console.StandaloneParameter.
func buildReturnPath(c *gin.Context, signInPath string) string {
	if c.Request.URL.Query().Has(console.StandaloneParameter) {
		return ""
	}
	return web.AppendQuery(c, signInPath)
}

func renderResetResult(c *gin.Context, view resetView, err error) {
	view.Form.Alert = resetAlertByReason[apperror.GetReason(err)]
	switch {
	case err == nil:
		renderOutcome(c, http.StatusOK, web.Message{
			Title: "Check your email",
			Text:  "If " + view.Form.Get("email") + " has an account, a link to set a new password is on its way. It expires in 1 hour.",
		}, view.SignInPath)
	case errors.Is(err, auth.ErrPasswordsDisabled):
		renderOutcome(c, apperror.GetStatus(err), passwordsDisabledMessage, view.SignInPath)
	case view.Form.Alert != "" || view.Form.AddErrors(err):
		resetPage.Render(c, apperror.GetStatus(err), view)
	default:
		renderError(c, err)
	}
}

func renderOutcome(c *gin.Context, status int, message web.Message, signInPath string) {
	message.Link = buildBackLink(signInPath)
	web.RenderMessage(c, status, message)
}
