package signin

import (
	"embed"
	"net/http"
	"strings"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/apperror"
	"tenths/server/internal/auth"
	"tenths/server/internal/console"
	"tenths/server/internal/firms"
	"tenths/server/internal/sso"
	"tenths/server/internal/users"
	"tenths/server/internal/web"
)

// The pages of the app's flow. Each takes the authorization request as its query.
const (
	appSignInPath = "/auth/sign-in"
	appResetPath  = "/auth/reset-password"
	appSSOPath    = "/auth/sso"
)

//go:embed templates
var templateFiles embed.FS

var formPage = web.MustParsePage(templateFiles, nil, "templates/sign_in.gohtml")

// PageHandler serves the hosted sign-in page. It also serves password reset and single sign-on, for
// both the app and the console.
type PageHandler struct {
	Service           *Service
	Passwords         *auth.PasswordVerifier
	Resets            ResetService
	SSO               *sso.Service
	Console           *console.Shell
	IsRedirectAllowed RedirectPolicy
}

// RegisterRoutes adds the GET routes to pages, and the POST routes to forms, which must parse the body.
// Each form posts to its own URL, query included.
func (h PageHandler) RegisterRoutes(pages, forms gin.IRoutes) {
	pages.GET(appSignInPath, h.withRequest(showForm))
	forms.POST(appSignInPath, h.withRequest(h.submitForm))

	pages.GET(appResetPath, h.requireMail(appSignInPath), h.withRequest(showAppReset))
	forms.POST(appResetPath, h.requireMail(appSignInPath), h.withRequest(h.submitAppReset))
	pages.GET(console.ResetPath, h.requireMail(console.SignInPath), showConsoleReset)
	forms.POST(console.ResetPath, h.requireMail(console.SignInPath), h.submitConsoleReset)

	// This is a link, because a form could not follow a provider's redirects under the page's CSP.
	pages.GET(appSSOPath, h.withRequest(h.startAppSSO))
	pages.GET(console.SSOPath, showConsoleSSO)
	forms.POST(console.SSOPath, h.startConsoleSSO)
	pages.GET(sso.CallbackPath+"/:firm", h.finishSSO)
}

// withRequest calls next only for a valid authorization request to a licensed firm.
func (h PageHandler) withRequest(next func(*gin.Context, AuthorizationRequest, firms.Firm)) gin.HandlerFunc {
	return func(c *gin.Context) {
		request, err := parseAuthorizationRequest(c.Request.URL.Query(), h.IsRedirectAllowed)
		if err != nil {
			renderError(c, err)
			return
		}
		firm, err := h.Service.GetLicensedFirm(c.Request.Context(), request.FirmID)
		if err != nil {
			renderError(c, err)
			return
		}
		redirectScheme, _, _ := strings.Cut(request.RedirectURI, ":")
		web.AllowFormRedirect(c, redirectScheme+":")
		next(c, request, firm)
	}
}

func showForm(c *gin.Context, _ AuthorizationRequest, firm firms.Firm) {
	formPage.Render(c, http.StatusOK, newFormView(c, firm))
}

func (h PageHandler) submitForm(c *gin.Context, request AuthorizationRequest, firm firms.Firm) {
	credentials := readCredentials(c, firm.ID)
	view := newFormView(c, firm)
	view.Email = credentials.Email
	view.FieldErrors = console.ValidateCredentials(credentials.Email, credentials.Password)
	if len(view.FieldErrors) > 0 {
		formPage.Render(c, http.StatusBadRequest, view)
		return
	}
	user, err := h.Passwords.VerifyCredentials(c.Request.Context(), credentials)
	if formError, canRetry := formErrorByReason[apperror.GetReason(err)]; canRetry {
		view.FormError = formError
		formPage.Render(c, apperror.GetStatus(err), view)
		return
	}
	if err != nil {
		renderError(c, err)
		return
	}
	h.redirectToApp(c, user, request)
}

func (h PageHandler) redirectToApp(c *gin.Context, user users.User, request AuthorizationRequest) {
	code, err := h.Service.IssueCode(c.Request.Context(), user, request)
	if err != nil {
		renderError(c, err)
		return
	}
	c.Redirect(http.StatusSeeOther, request.buildCallbackURL(code))
}
