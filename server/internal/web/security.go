package web

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"tenths/server/api"
	"tenths/server/internal/apperror"
)

// form-action is last, so that AllowFormRedirect can append a source.
const contentSecurityPolicy = "default-src 'none'; style-src 'self'; script-src 'self'; font-src 'self'; " +
	"img-src 'self'; base-uri 'none'; frame-ancestors 'none'; form-action 'self'"

var crossOriginProtection = http.NewCrossOriginProtection()

// SetSecurityHeaders is middleware for every response.
func SetSecurityHeaders(c *gin.Context) {
	// Android's HTTP client caches API responses unless they forbid it.
	c.Header("Cache-Control", "no-store")
	c.Header("Content-Security-Policy", contentSecurityPolicy)
	// With no-referrer a browser posts forms with "Origin: null", which RejectCrossOrigin refuses.
	c.Header("Referrer-Policy", "same-origin")
	c.Header("Strict-Transport-Security", "max-age=31536000")
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("X-Frame-Options", "DENY")
}

// AllowFormRedirect lets this page's forms end in a redirect to source, a CSP source expression.
// Browsers apply form-action to the redirect as well as to the form's own target.
func AllowFormRedirect(c *gin.Context, source string) {
	c.Header("Content-Security-Policy", c.Writer.Header().Get("Content-Security-Policy")+" "+source)
}

// RejectCrossOrigin is CSRF middleware. It refuses a state-changing request that a browser marks,
// through Sec-Fetch-Site or Origin, as coming from another origin. Forms need no token.
func RejectCrossOrigin(c *gin.Context) {
	if err := crossOriginProtection.Check(c.Request); err != nil {
		RenderError(c, apperror.New(api.ErrorReasonForbidden, "%v", err), Message{
			Title: "That request was blocked",
			Text:  "It came from another website, so nothing was changed. Open Tenths and try again.",
		})
	}
}
