package console

import (
	"cmp"
	"fmt"
	"net/http"
	"net/url"
	"regexp"

	"github.com/gin-gonic/gin"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/auth"
	"tenths/server/internal/firms"
	"tenths/server/internal/users"
	"tenths/server/internal/web"
)

var signInPage = MustParsePublicPage(templateFiles, "templates/sign_in.gohtml")

// The path admits no dot or backslash, so it cannot resolve to an address outside the console.
var returnPathPattern = regexp.MustCompile(`^` + BasePath + `[\w/-]*(\?\S*)?$`)

// The refusals that the console's password form and the app's hosted one share.
var (
	WrongPasswordMessage = "That email and password don’t match. Check them and try again."
	RateLimitedMessage   = fmt.Sprintf("Too many attempts. Wait %.0f minutes, then try again.", auth.FailureWindow.Minutes())
)

var signInErrorByReason = map[api.ErrorReason]string{
	api.ErrorReasonUnauthorized: WrongPasswordMessage,
	api.ErrorReasonForbidden:    "The console is for your firm’s administrators. Record your time in the Tenths app.",
	api.ErrorReasonInvalidState: "Your firm doesn’t use passwords. Use single sign-on.",
	api.ErrorReasonRateLimited:  RateLimitedMessage,
}

type signInView struct {
	Form
	ResetPath, SSOPath string
}

// NewFirmForm returns a form whose field "firm" is taken from the query or from the last sign-in.
func NewFirmForm(c *gin.Context) Form {
	return NewForm(url.Values{"firm": {cmp.Or(c.Query("firm"), readCookie(c, firmCookieName))}})
}

// FindFirm returns the firm that the field "firm" names, or a field error.
func (s *Shell) FindFirm(c *gin.Context, form Form) (firms.Firm, error) {
	firm, err := firms.GetFirm(c.Request.Context(), s.db, form.Get("firm"))
	if apperror.GetReason(err) == api.ErrorReasonNotFound {
		return firms.Firm{}, apperror.FieldErrors{"firm": "Firm not found. Use the identifier that you enter in the app."}
	}
	return firm, err
}

// ValidateCredentials returns an error for each empty field of a password form.
func ValidateCredentials(email, password string) apperror.FieldErrors {
	fieldErrors := apperror.FieldErrors{}
	fieldErrors.Check(email != "", "email", "Enter your work email.")
	fieldErrors.Check(password != "", "password", "Enter your password.")
	return fieldErrors
}

func showSignIn(c *gin.Context) {
	renderSignIn(c, http.StatusOK, NewFirmForm(c))
}

func renderSignIn(c *gin.Context, status int, form Form) {
	signInPage.Render(c, status, signInView{Form: form, ResetPath: web.AppendQuery(c, ResetPath), SSOPath: web.AppendQuery(c, SSOPath)})
}

func (s *Shell) submitSignIn(c *gin.Context) {
	form := ReadForm(c)
	user, err := s.verifyAdministrator(c, form)
	if err == nil {
		s.StartSession(c, user, c.Query("next"))
		return
	}
	form.Alert = signInErrorByReason[apperror.GetReason(err)]
	if form.Alert == "" && !form.AddErrors(err) {
		RenderError(c, err)
		return
	}
	renderSignIn(c, apperror.GetStatus(err), form)
}

func (s *Shell) verifyAdministrator(c *gin.Context, form Form) (users.User, error) {
	// Form trims its values, and a password can start or end with a space.
	password := c.PostForm("password")
	form.Errors.Check(form.Get("firm") != "", "firm", "Enter your firm’s identifier.")
	form.AddErrors(ValidateCredentials(form.Get("email"), password))
	if err := form.Errors.ToError(); err != nil {
		return users.User{}, err
	}
	firm, err := s.FindFirm(c, form)
	if err != nil {
		return users.User{}, err
	}
	user, err := s.passwords.VerifyCredentials(c.Request.Context(), auth.Credentials{
		FirmID: firm.ID, Email: form.Get("email"), Password: password, ClientIP: c.ClientIP(),
	})
	if err == nil && user.Role != users.RoleAdministrator {
		return users.User{}, apperror.New(api.ErrorReasonForbidden, "user %s is not an administrator", user.ID)
	}
	return user, err
}

// StartSession sets the session cookie of a verified user. It then redirects to returnPath if that
// is a console page, and to BasePath otherwise.
func (s *Shell) StartSession(c *gin.Context, user users.User, returnPath string) {
	token, err := s.tokens.IssueToken(c.Request.Context(), auth.AudienceConsole, user)
	if err != nil {
		RenderError(c, err)
		return
	}
	// The single sign-on callback is outside the group that sets the policy.
	s.setCookiePolicy(c)
	writeCookie(c, SessionCookieName, token.Value, browserSessionLifetime)
	writeCookie(c, firmCookieName, user.FirmID, firmCookieLifetime)
	if !returnPathPattern.MatchString(returnPath) {
		returnPath = BasePath
	}
	c.Redirect(http.StatusSeeOther, returnPath)
}
