package testserver

import (
	"maps"
	"net/http"
	"net/url"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"tenths/server/api"
	"tenths/server/internal/signin"
	"tenths/server/internal/users"
)

// The PKCE pair is the example of RFC 7636, appendix B.
const (
	CodeVerifier  = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
	CodeChallenge = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"
)

// Password is the password that WithPassword sets.
const Password = "correct horse battery"

// hashPassword uses bcrypt's lowest cost, because the race detector makes bcrypt much slower.
var hashPassword = sync.OnceValues(func() ([]byte, error) {
	return bcrypt.GenerateFromPassword([]byte(Password), bcrypt.MinCost)
})

// WithPassword is a user override that sets Password.
func WithPassword(t testing.TB) func(*users.User) {
	t.Helper()
	hash, err := hashPassword()
	require.NoError(t, err)
	return func(user *users.User) { user.PasswordHash = new(string(hash)) }
}

// BuildSignInPath returns the path with which the app opens the hosted sign-in page.
func BuildSignInPath(firmID string, overrides url.Values) string {
	return "/auth/sign-in?" + encodeAuthorizationRequest(firmID, overrides)
}

// BuildSSOPath returns the link from the hosted sign-in page to the firm's identity provider.
func BuildSSOPath(firmID string) string {
	return "/auth/sso?" + encodeAuthorizationRequest(firmID, nil)
}

// BuildResetRequest returns a submission of the hosted password reset form.
func BuildResetRequest(firmID, email string) Request {
	return Request{
		Method: http.MethodPost,
		Path:   "/auth/reset-password?" + encodeAuthorizationRequest(firmID, nil),
		Body:   url.Values{"email": {email}},
	}
}

func encodeAuthorizationRequest(firmID string, overrides url.Values) string {
	query := url.Values{
		"firm_id":               {firmID},
		"redirect_uri":          {signin.AppRedirectURI},
		"state":                 {"test-state"},
		"code_challenge":        {CodeChallenge},
		"code_challenge_method": {"S256"},
	}
	maps.Copy(query, overrides)
	return query.Encode()
}

// BuildSignInRequest returns a submission of the hosted sign-in form.
func BuildSignInRequest(firmID, email, password string) Request {
	return Request{
		Method: http.MethodPost,
		Path:   BuildSignInPath(firmID, nil),
		Body:   url.Values{"email": {email}, "password": {password}},
	}
}

// BuildTokenRequest returns the exchange of code for a session, after applying overrides.
func BuildTokenRequest(code string, overrides ...func(*api.TokenRequest)) Request {
	body := api.TokenRequest{Code: code, CodeVerifier: CodeVerifier, RedirectURI: signin.AppRedirectURI}
	for _, override := range overrides {
		override(&body)
	}
	return Request{Method: http.MethodPost, Path: "/auth/token", Body: body}
}

// RequestSignInCode signs user in with Password and returns the code in the redirect.
func (s *Server) RequestSignInCode(t testing.TB, user users.User) string {
	t.Helper()
	response := s.SendRequest(t, BuildSignInRequest(user.FirmID, user.Email, Password))
	require.Equal(t, http.StatusSeeOther, response.Status, response.Body)
	location, err := url.Parse(response.Header.Get("Location"))
	require.NoError(t, err)
	return location.Query().Get("code")
}
