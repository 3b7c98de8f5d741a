package signin

import (
	"errors"
	"net/url"

	"github.com/gin-gonic/gin"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/console"
	"tenths/server/internal/sso"
	"tenths/server/internal/web"
)

const expiredTitle = "Sign-in has expired"

var errNotAdministrator = apperror.New(api.ErrorReasonForbidden, "the user is not an administrator")

var messageBySSOError = map[error]web.Message{
	sso.ErrNotConfigured: {
		Title: "Your firm doesn’t use single sign-on",
		Text:  "Sign in with your email and password.",
	},
	sso.ErrProviderUnavailable: {
		Title: "Single sign-on isn’t working",
		Text:  "Tenths couldn’t confirm who you are with your firm’s sign-in service. Try again, and tell your administrator if it keeps happening.",
	},
	sso.ErrInvalidAttempt: {
		Title: expiredTitle,
		Text:  "It took too long, or a newer sign-in replaced it.",
	},
	sso.ErrDenied: {
		Title: "You weren’t signed in",
		Text:  "The sign-in was cancelled, or your firm hasn’t given your work account access to Tenths.",
	},
	sso.ErrEmailNotVerified: {
		Title: "Your email isn’t verified",
		Text:  "Your firm’s sign-in service didn’t confirm your email address. Verify it there, or ask your administrator.",
	},
	sso.ErrNoAccount: {
		Title: "You have no Tenths account",
		Text:  "No active account at this firm matches your work account. Ask your administrator to add you.",
	},
	sso.ErrLinkedToOther: {
		Title: "That’s a different work account",
		Text:  "Your Tenths account is linked to another work account. Use that one, or ask your administrator to unlink it.",
	},
	errNotAdministrator: {
		Title: "The console is for administrators",
		Text:  "Record your time in the Tenths app.",
	},
}

// renderMissingAttempt addresses users of both the app and the console, because only the attempt
// records where the sign-in began. The app's page cannot be linked without its authorization request.
func renderMissingAttempt(c *gin.Context, err error) {
	web.RenderError(c, err, web.Message{
		Title: expiredTitle,
		Text:  "Close this page and sign in again from the Tenths app. If you’re an administrator who was opening the console, continue below.",
		Link:  web.Link{Label: "Sign in to the console", URL: console.SignInPath + "?firm=" + url.QueryEscape(c.Param("firm"))},
	})
}

func renderSSOError(c *gin.Context, err error, signInPath string) {
	message := web.UnexpectedErrorMessage
	for knownError, knownMessage := range messageBySSOError {
		if errors.Is(err, knownError) {
			message = knownMessage
		}
	}
	message.Link = buildBackLink(signInPath)
	web.RenderError(c, err, message)
}

func buildBackLink(signInPath string) web.Link {
	return web.Link{Label: "Back to sign-in", URL: signInPath}
}
