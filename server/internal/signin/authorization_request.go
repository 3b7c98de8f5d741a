// Package signin implements the hosted sign-in page and the authorization code flow with PKCE,
// following RFC 8252.
package signin

import (
	"net/url"
	"regexp"

	"tenths/server/api"
	"tenths/server/internal/apperror"
)

// AppRedirectURI is the callback of the installed app.
const AppRedirectURI = "com.tenths.mobile://auth/callback"

const maxStateLength = 512

// codeChallengePattern matches a SHA-256 digest in unpadded base64url.
var codeChallengePattern = regexp.MustCompile(`^[A-Za-z0-9_-]{43}$`)

// RedirectPolicy reports whether a sign-in code may be sent to redirectURI. It must refuse a URI
// with a query or fragment.
type RedirectPolicy func(redirectURI string) bool

// IsAppRedirect is the production RedirectPolicy.
func IsAppRedirect(redirectURI string) bool {
	return redirectURI == AppRedirectURI
}

// AuthorizationRequest holds the validated parameters with which the app opens the sign-in page.
type AuthorizationRequest struct {
	FirmID        string
	RedirectURI   string
	State         string
	CodeChallenge string
}

func parseAuthorizationRequest(query url.Values, isRedirectAllowed RedirectPolicy) (AuthorizationRequest, error) {
	request := AuthorizationRequest{
		FirmID:        query.Get("firm_id"),
		RedirectURI:   query.Get("redirect_uri"),
		State:         query.Get("state"),
		CodeChallenge: query.Get("code_challenge"),
	}
	switch {
	case !isRedirectAllowed(request.RedirectURI):
		return AuthorizationRequest{}, apperror.New(api.ErrorReasonInvalidRequest, "redirect_uri is not allowed")
	case request.State == "" || len(request.State) > maxStateLength:
		return AuthorizationRequest{}, apperror.New(api.ErrorReasonInvalidRequest, "state must have 1 to %d bytes", maxStateLength)
	case query.Get("code_challenge_method") != "S256" || !codeChallengePattern.MatchString(request.CodeChallenge):
		return AuthorizationRequest{}, apperror.New(api.ErrorReasonInvalidRequest, "code_challenge must use method S256")
	}
	return request, nil
}

func (r AuthorizationRequest) buildCallbackURL(code string) string {
	return r.RedirectURI + "?" + url.Values{"code": {code}, "state": {r.State}}.Encode()
}
