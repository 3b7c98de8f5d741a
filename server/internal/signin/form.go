package signin

import (
	"strings"

	"github.com/gin-gonic/gin"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/auth"
	"tenths/server/internal/console"
	"tenths/server/internal/firms"
	"tenths/server/internal/web"
)

// formView is the data of sign_in.gohtml. It has no password field, so none is ever echoed.
type formView struct {
	Firm        firms.Firm
	ResetPath   string
	SSOPath     string
	Email       string
	FieldErrors apperror.FieldErrors
	FormError   string
}

// formErrorByReason holds the failures after which the form is shown again.
var formErrorByReason = map[api.ErrorReason]string{
	api.ErrorReasonUnauthorized: console.WrongPasswordMessage,
	api.ErrorReasonInvalidState: "Your firm no longer uses passwords. Continue with single sign-on.",
	api.ErrorReasonRateLimited:  console.RateLimitedMessage,
}

// messageByReason holds the failures that replace the form.
var messageByReason = map[api.ErrorReason]web.Message{
	api.ErrorReasonInvalidRequest: {
		Title: "This sign-in link isn’t valid",
		Text:  "Close this page and sign in again from the Tenths app.",
	},
	api.ErrorReasonNotFound: {
		Title: "Firm not found",
		Text:  "Close this page and check the firm identifier in the Tenths app.",
	},
	api.ErrorReasonLicence: {
		Title: "Your firm has no active licence",
		Text:  "Ask your firm’s administrator to renew it, then sign in again.",
	},
}

func readCredentials(c *gin.Context, firmID string) auth.Credentials {
	return auth.Credentials{
		FirmID:   firmID,
		Email:    strings.TrimSpace(c.PostForm("email")),
		Password: c.PostForm("password"),
		ClientIP: c.ClientIP(),
	}
}

func newFormView(c *gin.Context, firm firms.Firm) formView {
	return formView{Firm: firm, ResetPath: web.AppendQuery(c, appResetPath), SSOPath: web.AppendQuery(c, appSSOPath)}
}

func renderError(c *gin.Context, err error) {
	message, isExpected := messageByReason[apperror.GetReason(err)]
	if !isExpected {
		message = web.UnexpectedErrorMessage
	}
	web.RenderError(c, err, message)
}
