package signin_test

import (
	"fmt"
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/firms"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/router"
	"tenths/server/internal/testserver"
	"tenths/server/internal/users"
)

func startWithUser(t *testing.T, overrides ...func(*router.Dependencies)) (*testserver.Server, users.User) {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t, overrides...)
	return server, fixtures.CreateUser(t, server.DB, fixtures.CreateFirm(t, server.DB).ID, testserver.WithPassword(t))
}

func openPage(t *testing.T, server *testserver.Server, firmID string) testserver.Response {
	t.Helper()
	return server.SendRequest(t, testserver.Request{Path: testserver.BuildSignInPath(firmID, nil)})
}

func TestPageShowsTheFirmNameAsText(t *testing.T) {
	server := testserver.Start(t)
	firm := fixtures.CreateFirm(t, server.DB, func(firm *firms.Firm) { firm.Name = "Marsh & <Reyes>" })

	response := openPage(t, server, firm.ID)

	assert.Equal(t, http.StatusOK, response.Status)
	assert.Contains(t, response.Body, "Marsh &amp; &lt;Reyes&gt;")
}

func TestPageSendsSecurityHeaders(t *testing.T) {
	server, user := startWithUser(t)

	header := openPage(t, server, user.FirmID).Header

	assert.Equal(t, "default-src 'none'; style-src 'self'; script-src 'self'; font-src 'self'; img-src 'self'; "+
		"base-uri 'none'; frame-ancestors 'none'; form-action 'self' com.tenths.mobile:", header.Get("Content-Security-Policy"))
	assert.Equal(t, "no-store", header.Get("Cache-Control"))
	assert.Equal(t, "same-origin", header.Get("Referrer-Policy"))
	assert.Equal(t, "max-age=31536000", header.Get("Strict-Transport-Security"))
	assert.Equal(t, "nosniff", header.Get("X-Content-Type-Options"))
}

func TestPageReportsAnUnknownFirm(t *testing.T) {
	response := openPage(t, testserver.Start(t), "unknown")

	assert.Equal(t, http.StatusNotFound, response.Status)
	assert.Contains(t, response.Body, "Firm not found")
}

func TestPageReportsALapsedLicence(t *testing.T) {
	server := testserver.Start(t)
	firm := fixtures.CreateFirm(t, server.DB, fixtures.WithLapsedLicence)

	response := openPage(t, server, firm.ID)

	assert.Equal(t, http.StatusForbidden, response.Status)
	assert.Contains(t, response.Body, "Your firm has no active licence")
}

func TestSignInRedirectsToTheAppWithCodeAndState(t *testing.T) {
	server, user := startWithUser(t)
	request := testserver.BuildSignInRequest(user.FirmID, user.Email, testserver.Password)
	request.Path = testserver.BuildSignInPath(user.FirmID, url.Values{"state": {"a&b=c"}})

	response := server.SendRequest(t, request)

	assert.Equal(t, http.StatusSeeOther, response.Status)
	assert.Regexp(t, `^com\.tenths\.mobile://auth/callback\?code=\w{26,}&state=a%26b%3Dc$`, response.Header.Get("Location"))
}

func TestFirmIdentifierAndEmailIgnoreCaseAndWhitespace(t *testing.T) {
	server, user := startWithUser(t)
	firmID, email := " "+strings.ToUpper(user.FirmID)+" ", " "+strings.ToUpper(user.Email)+" "

	response := server.SendRequest(t, testserver.BuildSignInRequest(firmID, email, testserver.Password))

	assert.Equal(t, http.StatusSeeOther, response.Status)
}

func TestInvalidAuthorizationRequestIsNeverRedirected(t *testing.T) {
	server, user := startWithUser(t)
	cases := map[string]url.Values{
		"another site":           {"redirect_uri": {"https://other.example/auth/callback"}},
		"extended redirect":      {"redirect_uri": {"com.tenths.mobile://auth/callback/other"}},
		"dev redirect":           {"redirect_uri": {"http://localhost:8081/auth/callback"}},
		"no state":               {"state": nil},
		"state past its limit":   {"state": {strings.Repeat("s", 513)}},
		"no challenge":           {"code_challenge": nil},
		"plain challenge method": {"code_challenge_method": {"plain"}},
	}
	for name, overrides := range cases {
		t.Run(name, func(t *testing.T) {
			request := testserver.BuildSignInRequest(user.FirmID, user.Email, testserver.Password)
			request.Path = testserver.BuildSignInPath(user.FirmID, overrides)

			response := server.SendRequest(t, request)

			assert.Equal(t, http.StatusBadRequest, response.Status)
			assert.Contains(t, response.Body, "This sign-in link isn’t valid")
		})
	}
}

func TestEmptyFormShowsAnErrorForEachField(t *testing.T) {
	server, user := startWithUser(t)

	response := server.SendRequest(t, testserver.BuildSignInRequest(user.FirmID, " ", ""))

	assert.Contains(t, response.Body, "Enter your work email.")
	assert.Contains(t, response.Body, "Enter your password.")
}

func TestEveryRefusedAccountGetsTheWrongPasswordPage(t *testing.T) {
	server, user := startWithUser(t)
	expected := server.SendRequest(t, testserver.BuildSignInRequest(user.FirmID, user.Email, "wrong"))
	require.Contains(t, expected.Body, "That email and password don’t match.")
	deactivateUser := func(user *users.User) { user.Active = false }
	emailByCase := map[string]string{
		"unknown email":    "unknown@firm.example",
		"no password set":  fixtures.CreateUser(t, server.DB, user.FirmID).Email,
		"deactivated user": fixtures.CreateUser(t, server.DB, user.FirmID, testserver.WithPassword(t), deactivateUser).Email,
	}
	for name, email := range emailByCase {
		t.Run(name, func(t *testing.T) {
			actual := server.SendRequest(t, testserver.BuildSignInRequest(user.FirmID, email, testserver.Password))

			assert.Equal(t, expected.Status, actual.Status)
			assert.Equal(t, expected.Body, strings.ReplaceAll(actual.Body, email, user.Email))
		})
	}
}

func TestMalformedCredentialsAreRefusedAsWrongOnes(t *testing.T) {
	server, user := startWithUser(t)

	for _, text := range []string{"a\x00b", "\xff\xfe", "⚖️", strings.Repeat("a", 5000)} {
		response := server.SendRequest(t, testserver.BuildSignInRequest(user.FirmID, text, text))

		assert.Equal(t, http.StatusUnauthorized, response.Status, "%.10q", text)
	}
}

func TestFormIsAcceptedOnlyFromItsOwnOrigin(t *testing.T) {
	server, user := startWithUser(t)
	cases := []struct {
		header, value  string
		expectedStatus int
	}{
		{"Sec-Fetch-Site", "same-origin", http.StatusSeeOther},
		{"Sec-Fetch-Site", "same-site", http.StatusForbidden},
		{"Sec-Fetch-Site", "cross-site", http.StatusForbidden},
		{"Origin", server.URL, http.StatusSeeOther},
		{"Origin", "https://other.example", http.StatusForbidden},
	}
	for _, testCase := range cases {
		request := testserver.BuildSignInRequest(user.FirmID, user.Email, testserver.Password)
		request.Headers = map[string]string{testCase.header: testCase.value}

		assert.Equal(t, testCase.expectedStatus, server.SendRequest(t, request).Status, testCase.value)
	}
}

// sendElevenWrongPasswords returns the last response. Each attempt names another client in X-Forwarded-For.
func sendElevenWrongPasswords(t *testing.T, server *testserver.Server, user users.User) (response testserver.Response) {
	t.Helper()
	for index := range 11 {
		request := testserver.BuildSignInRequest(user.FirmID, user.Email, "wrong")
		request.Headers = map[string]string{"X-Forwarded-For": fmt.Sprintf("192.0.2.%d", index)}
		response = server.SendRequest(t, request)
	}
	return response
}

func TestRateLimitIgnoresAnAddressForwardedByAnUntrustedPeer(t *testing.T) {
	server, user := startWithUser(t)

	response := sendElevenWrongPasswords(t, server, user)

	assert.Equal(t, http.StatusTooManyRequests, response.Status)
	assert.Contains(t, response.Body, "Too many attempts. Wait 15 minutes, then try again.")
}

func TestRateLimitUsesTheAddressForwardedByATrustedProxy(t *testing.T) {
	server, user := startWithUser(t, func(dependencies *router.Dependencies) {
		dependencies.TrustedProxies = []string{"127.0.0.1"}
	})

	assert.Equal(t, http.StatusUnauthorized, sendElevenWrongPasswords(t, server, user).Status)
}
