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
	routes := engine.Group("", web.RecoverPanics(web.RenderUnexpectedError), web.RejectCrossOrigin, limitBody(maxSignInBodyBytes))
	signin.PageHandler{
		Service:           services.signIn,
		Passwords:         services.passwords,
		Resets:            signin.ResetService{Limiter: ratelimit.NewLimiter(dependencies.DB, dependencies.Clock), Mail: services.mail},
		SSO:               services.sso,
		Console:           shell,
		PublicURL:         dependencies.PublicURL,
		IsRedirectAllowed: dependencies.IsRedirectAllowed,
	}.RegisterRoutes(routes)
	peoplepages.PasswordHandler{Links: services.passwordLinks}.RegisterRoutes(routes)
}
