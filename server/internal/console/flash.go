package console

import (
	"net/http"

	"github.com/gin-gonic/gin"
)

// Redirect ends a successful POST. The page at path shows message once.
func Redirect(c *gin.Context, path, message string) {
	writeCookie(c, flashCookieName, message, flashLifetime)
	c.Redirect(http.StatusSeeOther, path)
}

// SetWarning makes the page after a redirect show message once.
func SetWarning(c *gin.Context, message string) {
	writeCookie(c, warningCookieName, message, flashLifetime)
}

func takeFlash(c *gin.Context, cookieName string) string {
	message := readCookie(c, cookieName)
	if message != "" {
		deleteCookie(c, cookieName)
	}
	return message
}
