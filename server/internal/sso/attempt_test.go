package sso_test

import (
	"net/http"
	"net/url"
	"testing"
	"time"

	"github.com/oauth2-proxy/mockoidc"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/fixtures"
	"tenths/server/internal/testoidc"
	"tenths/server/internal/testserver"
)

const (
	expiredTitle     = "Sign-in has expired"
	unavailableTitle = "Single sign-on isn’t working"
)

func TestTheHostedPageSignsInThroughTheProvider(t *testing.T) {
	h := newHarness(t)
	page := h.SendRequest(t, testserver.Request{Path: testserver.BuildSignInPath(h.user.FirmID, nil)})
	redirect := h.SendRequest(t, testserver.Request{Path: page.FindElements(t, `a:contains("single sign-on")`).AttrOr("href", "")})

	response := h.SendRequest(t, h.buildCallback(redirect, nil))

	assert.Regexp(t, `^com\.tenths\.mobile://auth/callback\?code=\w+&state=test-state$`, response.Header.Get("Location"))
	h.requireSignedIn(response)
}

func TestTheAttemptCookieIsSentOnlyToTheCallback(t *testing.T) {
	assert.Contains(t, newHarness(t).startAttempt().Header.Get("Set-Cookie"), "; Path=/auth/sso/callback; HttpOnly; Secure; SameSite=Lax")
}

func TestASignInDeletesTheAttemptCookie(t *testing.T) {
	assert.Contains(t, newHarness(t).signIn(nil).Header.Get("Set-Cookie"), "tenths_sso=; Path=/auth/sso/callback; Max-Age=0")
}

func TestRefusesACallbackThatDoesNotMatchTheAttempt(t *testing.T) {
	h := newHarness(t)
	for name, changeCallback := range map[string]func(*testserver.Request){
		"no cookie":                func(callback *testserver.Request) { callback.Headers = nil },
		"an altered cookie":        func(callback *testserver.Request) { callback.Headers["Cookie"] += "AAAA" },
		"another attempt's cookie": func(callback *testserver.Request) { callback.Headers = h.buildCallback(h.startAttempt(), nil).Headers },
		"no state":                 func(callback *testserver.Request) { callback.Path = setParameter(t, callback.Path, "state", "") },
		"another issuer":           func(callback *testserver.Request) { callback.Path += "&iss=https://other.example" },
		"15 minutes later":         func(*testserver.Request) { h.Clock.Advance(15 * time.Minute) },
	} {
		t.Run(name, func(t *testing.T) {
			callback := h.buildCallback(h.startAttempt(), nil)
			changeCallback(&callback)

			assertRefused(t, h.SendRequest(t, callback), expiredTitle)
		})
	}
}

func TestRefusesAResponseAtAnotherFirmsRedirectURI(t *testing.T) {
	h := newHarness(t)
	otherFirmID := fixtures.CreateFirm(t, h.DB).ID
	otherProvider := h.StartProvider(t, otherFirmID)
	otherRedirect := h.SendRequest(t, testserver.Request{Path: testserver.BuildSSOPath(otherFirmID)})
	// This firm's provider forwards the browser, with this attempt's state, to the other firm's provider.
	redirect := h.startAttempt()
	state := parseLocation(t, redirect).Query().Get("state")
	redirect.Header.Set("Location", setParameter(t, otherRedirect.Header.Get("Location"), "state", state))

	response := h.SendRequest(t, testserver.BuildSSOCallback(t, otherProvider, redirect, nil))

	assertRefused(t, response, expiredTitle)
	assert.NotContains(t, h.StopAndReadLog(t), "token endpoint")
}

func TestRefusesARepeatedCallback(t *testing.T) {
	h := newHarness(t)
	callback := h.buildCallback(h.startAttempt(), nil)
	h.requireSignedIn(h.SendRequest(t, callback))

	assertRefused(t, h.SendRequest(t, callback), unavailableTitle)
}

func TestSendsAnS256CodeChallenge(t *testing.T) {
	query := parseLocation(t, newHarness(t).startAttempt()).Query()

	assert.Equal(t, "S256", query.Get("code_challenge_method"))
	assert.Len(t, query.Get("code_challenge"), 43)
}

func TestRefusesAnInvalidIDToken(t *testing.T) {
	h := newHarness(t)
	for name, claims := range map[string]testoidc.Claims{
		"another nonce":    {"nonce": "other"},
		"no nonce":         {"nonce": nil},
		"another audience": {"aud": "other-client"},
		"another issuer":   {"iss": "https://other.example"},
		"expired":          {"exp": fixtures.Now.Add(-time.Minute).Unix()},
		"no subject":       {"sub": ""},
	} {
		t.Run(name, func(t *testing.T) { assertRefused(t, h.signIn(claims), unavailableTitle) })
	}
}

func TestRefusesAnIDTokenSignedWithAnUnpublishedKey(t *testing.T) {
	h := newHarness(t)
	otherKeypair, err := mockoidc.RandomKeypair(2048)
	require.NoError(t, err)
	h.provider.Keypair.PrivateKey = otherKeypair.PrivateKey

	assertRefused(t, h.signIn(nil), unavailableTitle)
	assert.Contains(t, h.StopAndReadLog(t), "failed to verify signature")
}

func TestLinksBackToSignInAfterACancellation(t *testing.T) {
	h := newHarness(t)
	callback := h.buildCallback(h.startAttempt(), nil)
	callback.Path = setParameter(t, callback.Path, "code", "") + "&error=access_denied"

	response := h.SendRequest(t, callback)

	assertRefused(t, response, "You weren’t signed in")
	assert.Equal(t, testserver.BuildSignInPath(h.user.FirmID, nil), response.FindElements(t, "main a").AttrOr("href", ""))
}

func TestAnExpiredAttemptLinksBackToSignIn(t *testing.T) {
	h := newHarness(t)
	callback := h.buildCallback(h.startAttempt(), nil)
	h.Clock.Advance(15 * time.Minute)

	response := h.SendRequest(t, callback)

	assert.Equal(t, testserver.BuildSignInPath(h.user.FirmID, nil), response.FindElements(t, "main a").AttrOr("href", ""))
}

func TestAMissingAttemptDirectsToTheAppAndLinksToTheConsole(t *testing.T) {
	response := newHarness(t).SendRequest(t, testserver.Request{Path: "/auth/sso/callback/northgate"})

	assert.Contains(t, response.Body, "Close this page and sign in again from the Tenths app.")
	assert.Equal(t, "/console/sign-in?firm=northgate", response.FindElements(t, "main a").AttrOr("href", ""))
}

func TestExplainsThatTheProviderIsDown(t *testing.T) {
	h := newHarness(t)
	require.NoError(t, h.provider.Shutdown())

	response := h.startAttempt()

	assert.Equal(t, http.StatusServiceUnavailable, response.Status)
	assertRefused(t, response, unavailableTitle)
}

func TestAPasswordWorksWhileTheProviderIsDown(t *testing.T) {
	h := newHarness(t)
	require.NoError(t, h.provider.Shutdown())

	h.requireSignedIn(h.SendRequest(t, testserver.BuildSignInRequest(h.user.FirmID, h.user.Email, testserver.Password)))
}

func TestLogsAWrongClientSecretWithoutQuotingIt(t *testing.T) {
	h := newHarness(t)
	h.provider.Registration.ClientSecret = "WRONG-SECRET"
	require.NoError(t, h.SetProvider(t, h.user.FirmID, h.provider.Registration))

	assertRefused(t, h.signIn(nil), unavailableTitle)

	log := h.StopAndReadLog(t)
	assert.Contains(t, log, "invalid_client")
	assert.NotContains(t, log, "WRONG-SECRET")
}

func TestTheConsoleExplainsThatAFirmHasNoProvider(t *testing.T) {
	console := testserver.StartConsole(t)

	response := console.PostForm(t, "/console/sso", url.Values{"firm": {console.Firm.ID}})

	assert.Equal(t, []string{"This firm doesn’t use single sign-on. Sign in with your password."}, response.ListTexts(t, "#firm-note"))
}

func TestAnAttemptWorksForFifteenMinutes(t *testing.T) {
	h := newHarness(t)
	callback := h.buildCallback(h.startAttempt(), nil)

	h.Clock.Advance(15*time.Minute - time.Second)

	h.requireSignedIn(h.SendRequest(t, callback))
}

func TestSendsTheDocumentedScopesAndRedirectURI(t *testing.T) {
	h := newHarness(t)

	query := parseLocation(t, h.startAttempt()).Query()

	assert.Equal(t, "openid email", query.Get("scope"))
	assert.Equal(t, "https://tenths.example/auth/sso/callback/"+h.user.FirmID, query.Get("redirect_uri"))
}
