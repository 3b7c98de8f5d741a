package router

import (
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"tenths/server/internal/apikeys"
	"tenths/server/internal/apperror"
	"tenths/server/internal/auth"
	"tenths/server/internal/web"
)

// authenticator checks the credential of one OpenAPI security scheme, and stores the caller in the
// request's context.
type authenticator func(c *gin.Context, operationID string) error

// authenticateRequests enforces each operation's security requirement from the OpenAPI file. An
// operation is public only with an explicit `security: []`, and otherwise names one scheme.
func authenticateRequests(operations operationIndex, authenticatorByScheme map[string]authenticator) gin.HandlerFunc {
	return func(c *gin.Context) {
		if err := authenticateRequest(c, operations.getRoute(c), authenticatorByScheme); err != nil {
			apperror.Respond(c, err)
		}
	}
}

func authenticateRequest(c *gin.Context, route *routers.Route, authenticatorByScheme map[string]authenticator) error {
	requirements := route.Spec.Security
	if route.Operation.Security != nil {
		requirements = *route.Operation.Security
	}
	if len(requirements) == 0 {
		return nil
	}
	for scheme := range requirements[0] {
		if authenticate, isKnown := authenticatorByScheme[scheme]; isKnown {
			return authenticate(c, route.Operation.OperationID)
		}
	}
	return fmt.Errorf("operation %s names a security scheme that has no authenticator", route.Operation.OperationID)
}

func newSessionAuthenticator(tokens *auth.TokenService) authenticator {
	return func(c *gin.Context, operationID string) error {
		principal, err := tokens.Authenticate(c.Request.Context(), auth.AudienceApp, getBearerToken(c))
		if err != nil {
			return err
		}
		c.Request = c.Request.WithContext(auth.WithPrincipal(c.Request.Context(), principal))
		web.SetLogIdentity(c, principal.Firm.ID, principal.User.ID.String())
		// A user can sign out while the licence is lapsed.
		if operationID == "revokeToken" {
			return nil
		}
		return principal.Firm.CheckLicence()
	}
}

func newAPIKeyAuthenticator(keys *apikeys.Service) authenticator {
	return func(c *gin.Context, _ string) error {
		principal, err := keys.Authenticate(c.Request.Context(), getBearerToken(c))
		if err != nil {
			return err
		}
		c.Request = c.Request.WithContext(apikeys.WithPrincipal(c.Request.Context(), principal))
		web.SetLogIdentity(c, principal.Firm.ID, "api-key:"+principal.Key.ID.String())
		return nil
	}
}

func getBearerToken(c *gin.Context) string {
	scheme, token, _ := strings.Cut(c.GetHeader("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}
