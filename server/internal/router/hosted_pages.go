package router

import (
	"github.com/gin-gonic/gin"

	"tenths/server/internal/console"
	"tenths/server/internal/console/peoplepages"
	"tenths/server/internal/ratelimit"
	"tenths/server/internal/signin"
	"tenths/server/internal/web"
)

// registerHostedPages adds the pages that a user sees before signing in.
func registerHostedPages(engine *gin.Engine, shell *console.Shell, dependencies Dependencies, services services) {
	pages := engine.Group("", web.RecoverPanics(web.RenderUnexpectedError), web.RejectCrossOrigin)
	forms := pages.Group("", web.ParseForm(maxSignInBodyBytes, web.RenderFormError))
	signin.PageHandler{
		Service:           services.signIn,
		Passwords:         services.passwords,
		Resets:            signin.ResetService{Limiter: ratelimit.NewLimiter(dependencies.DB, dependencies.Clock), Mail: services.mail},
		SSO:               services.sso,
		Console:           shell,
		IsRedirectAllowed: dependencies.IsRedirectAllowed,
	}.RegisterRoutes(pages, forms)
	peoplepages.PasswordHandler{Links: services.passwordLinks}.RegisterRoutes(pages, forms)
}
