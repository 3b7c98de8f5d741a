package console

import (
	"net/http"
	"net/url"

	"github.com/gin-gonic/gin"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/audit"
	"tenths/server/internal/auth"
	"tenths/server/internal/changes"
	"tenths/server/internal/firms"
	"tenths/server/internal/users"
	"tenths/server/internal/web"
)

// GetFirm returns the signed-in administrator's firm.
func GetFirm(c *gin.Context) firms.Firm {
	return auth.GetPrincipal(c.Request.Context()).Firm
}

// GetActor returns the signed-in administrator, for the audit log.
func GetActor(c *gin.Context) audit.Actor {
	return audit.Actor{UserID: new(auth.GetPrincipal(c.Request.Context()).User.ID)}
}

// GetAuthor returns the signed-in administrator and firm, for a change.
func GetAuthor(c *gin.Context) changes.Author {
	return changes.Author{FirmID: GetFirm(c).ID, Actor: GetActor(c)}
}

// requireAdministrator reads the role on every request, so a demotion takes effect at once.
func (s *Shell) requireAdministrator(c *gin.Context) {
	principal, err := s.tokens.Authenticate(c.Request.Context(), auth.AudienceConsole, readCookie(c, SessionCookieName))
	if apperror.GetReason(err) == api.ErrorReasonInternal {
		RenderError(c, err)
		return
	}
	if err != nil || principal.User.Role != users.RoleAdministrator {
		redirectToSignIn(c)
		return
	}
	web.SetLogIdentity(c, principal.Firm.ID, principal.User.ID.String())
	c.Request = c.Request.WithContext(auth.WithPrincipal(c.Request.Context(), principal))
}

func redirectToSignIn(c *gin.Context) {
	location := SignInPath
	if c.Request.Method == http.MethodGet && c.Request.URL.Path != BasePath {
		location += "?next=" + url.QueryEscape(c.Request.URL.RequestURI())
	}
	c.Redirect(http.StatusSeeOther, location)
	c.Abort()
}

func requireLicenceForChanges(c *gin.Context) {
	if err := GetFirm(c).CheckLicence(); err != nil && c.Request.Method != http.MethodGet {
		RenderError(c, err)
	}
}

func (s *Shell) submitSignOut(c *gin.Context) {
	ctx := c.Request.Context()
	if err := s.tokens.RevokeToken(ctx, auth.GetPrincipal(ctx)); err != nil {
		RenderError(c, err)
		return
	}
	deleteCookie(c, SessionCookieName)
	c.Redirect(http.StatusSeeOther, SignInPath)
}
