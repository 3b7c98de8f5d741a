// Package console is the shell of the firm console: sign-in, the layout, and the parts that its list
// and form pages share. The pages themselves are in its subpackages.
package console

import (
	"net/url"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"tenths/server/internal/auth"
	"tenths/server/internal/web"
)

const (
	// BasePath is the prefix of every console route.
	BasePath = "/console"
	// SignInPath is the path of the password form. Package signin serves ResetPath and SSOPath.
	SignInPath = BasePath + "/sign-in"
	ResetPath  = BasePath + "/reset-password"
	SSOPath    = BasePath + "/sso"
	// StandaloneParameter, in the query of ResetPath, omits the links to SignInPath, which refuses a timekeeper.
	StandaloneParameter = "standalone"

	maxFormBytes = 1 << 20
)

// Routes holds the groups under BasePath on which pages register. Each admits only administrators.
type Routes struct {
	// The embedded group refuses every method but GET while the firm's licence is lapsed.
	gin.IRoutes
	// LicenceExempt is for changes that protect or retrieve the firm's data.
	LicenceExempt gin.IRoutes
	// Upload leaves the body unread and unbounded, so its handlers set their own limit.
	Upload gin.IRoutes
}

// Shell authenticates administrators.
type Shell struct {
	db        *gorm.DB
	tokens    *auth.TokenService
	passwords *auth.PasswordVerifier
	publicURL url.URL
}

// NewShell returns a Shell. Its cookies are Secure if publicURL is an https address.
func NewShell(db *gorm.DB, tokens *auth.TokenService, passwords *auth.PasswordVerifier, publicURL url.URL) *Shell {
	return &Shell{db: db, tokens: tokens, passwords: passwords, publicURL: publicURL}
}

// RegisterRoutes adds sign-in and sign-out to router, and returns the groups for the pages.
func (s *Shell) RegisterRoutes(router gin.IRouter) Routes {
	parseForm := web.ParseForm(maxFormBytes, RenderError)
	public := router.Group(BasePath, web.RecoverPanics(RenderError), web.RejectCrossOrigin, s.setCookiePolicy)
	public.GET("/sign-in", showSignIn)
	public.POST("/sign-in", parseForm, s.submitSignIn)

	authenticated := public.Group("", s.requireAdministrator)
	authenticated.POST("/sign-out", s.submitSignOut)
	return Routes{
		IRoutes:       authenticated.Group("", requireLicenceForChanges, parseForm),
		LicenceExempt: authenticated.Group("", parseForm),
		Upload:        authenticated.Group("", requireLicenceForChanges),
	}
}
