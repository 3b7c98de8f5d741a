package console

import (
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

const (
	// SessionCookieName names the cookie that holds the console's session token.
	SessionCookieName = "tenths_session"
	flashCookieName   = "tenths_flash"
	warningCookieName = "tenths_warning"
	firmCookieName    = "tenths_firm"

	flashLifetime      = time.Minute
	firmCookieLifetime = 365 * 24 * time.Hour
	// A cookie with this lifetime is deleted when the browser closes.
	browserSessionLifetime = 0
)

type secureCookiesKey struct{}

// UsesSecureCookies reports whether cookies have the Secure attribute. Only development uses plain HTTP.
func (s *Shell) UsesSecureCookies() bool {
	return s.publicURL.Scheme != "http"
}

func (s *Shell) setCookiePolicy(c *gin.Context) {
	c.Set(secureCookiesKey{}, s.UsesSecureCookies())
	c.SetSameSite(http.SameSiteLaxMode)
}

// readCookie returns the empty string for an absent cookie.
func readCookie(c *gin.Context, name string) string {
	value, _ := c.Cookie(name)
	return value
}

func writeCookie(c *gin.Context, name, value string, lifetime time.Duration) {
	const isHTTPOnly = true
	c.SetCookie(name, value, int(lifetime.Seconds()), BasePath, "", c.GetBool(secureCookiesKey{}), isHTTPOnly)
}

func deleteCookie(c *gin.Context, name string) {
	writeCookie(c, name, "", -time.Second)
}
