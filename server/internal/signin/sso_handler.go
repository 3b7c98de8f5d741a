package signin

import (
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/apperror"
	"tenths/server/internal/console"
	"tenths/server/internal/firms"
	"tenths/server/internal/sso"
	"tenths/server/internal/users"
	"tenths/server/internal/web"
)

const attemptCookieName = "tenths_sso"

var consoleSSOPage = console.MustParsePublicPage(templateFiles, "templates/console_sso.gohtml")

func (h PageHandler) startAppSSO(c *gin.Context, _ AuthorizationRequest, firm firms.Firm) {
	h.redirectToProvider(c, firm, web.AppendQuery(c, appSignInPath))
}

func showConsoleSSO(c *gin.Context) {
	renderConsoleSSO(c, console.NewFirmForm(c))
}

func (h PageHandler) startConsoleSSO(c *gin.Context) {
	form := console.ReadForm(c)
	firm, err := h.Console.FindFirm(c, form)
	if err == nil && !firm.SSOEnabled {
		err = apperror.FieldErrors{"firm": "This firm doesn’t use single sign-on. Sign in with your password."}
	}
	switch {
	case form.AddErrors(err):
		renderConsoleSSO(c, form)
	case err != nil:
		renderError(c, err)
	default:
		query := url.Values{"firm": {firm.ID}, "next": {c.Query("next")}}
		h.redirectToProvider(c, firm, console.SignInPath+"?"+query.Encode())
	}
}

func renderConsoleSSO(c *gin.Context, form console.Form) {
	// A provider can redirect through origins that are not known here. The form holds no secret.
	web.AllowFormRedirect(c, "https:")
	consoleSSOPage.Render(c, form.GetStatus(), struct {
		Form       console.Form
		SignInPath string
	}{form, web.AppendQuery(c, console.SignInPath)})
}

func (h PageHandler) redirectToProvider(c *gin.Context, firm firms.Firm, signInPath string) {
	providerURL, encryptedAttempt, err := h.SSO.StartAttempt(c.Request.Context(), firm.ID, signInPath)
	if err != nil {
		renderSSOError(c, err, signInPath)
		return
	}
	c.SetCookieData(h.buildAttemptCookie(encryptedAttempt))
	c.Redirect(http.StatusSeeOther, providerURL)
}

func (h PageHandler) finishSSO(c *gin.Context) {
	encryptedAttempt, _ := c.Cookie(attemptCookieName)
	attempt, err := h.SSO.DecryptAttempt(encryptedAttempt)
	if err != nil {
		renderMissingAttempt(c, err)
		return
	}
	user, err := h.SSO.FinishAttempt(c.Request.Context(), attempt, c.Param("firm"), c.Request.URL.Query())
	if err == nil {
		err = h.startSession(c, user, attempt)
	}
	if err != nil {
		renderSSOError(c, err, attempt.SignInPath)
	}
}

// startSession continues as the sign-in page of attempt would after a correct password.
func (h PageHandler) startSession(c *gin.Context, user users.User, attempt sso.Attempt) error {
	web.SetLogIdentity(c, user.FirmID, user.ID.String())
	expiredCookie := h.buildAttemptCookie("")
	expiredCookie.MaxAge = -1
	c.SetCookieData(expiredCookie)

	page, err := url.Parse(attempt.SignInPath)
	if err != nil {
		return err
	}
	if page.Path == console.SignInPath {
		if user.Role != users.RoleAdministrator {
			return errNotAdministrator
		}
		h.Console.StartSession(c, user, page.Query().Get("next"))
		return nil
	}
	request, err := parseAuthorizationRequest(page.Query(), h.IsRedirectAllowed)
	if err != nil {
		return err
	}
	h.redirectToApp(c, user, request)
	return nil
}

// SameSite is Lax, because the callback is a navigation from the provider's site.
func (h PageHandler) buildAttemptCookie(value string) *http.Cookie {
	return &http.Cookie{
		Name:     attemptCookieName,
		Value:    value,
		Path:     sso.CallbackPath,
		Secure:   h.Console.UsesSecureCookies(),
		HttpOnly: true,
		SameSite: http.SameSiteLaxMode,
	}
}
