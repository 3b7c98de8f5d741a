package signin_test

import (
	"net/http"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/testdb"
	"tenths/server/internal/testserver"
)

func TestCodeIsExchangedForTheUsersSession(t *testing.T) {
	server, user := startWithUser(t)

	response := server.SendRequest(t, testserver.BuildTokenRequest(server.RequestSignInCode(t, user)))

	session := testserver.DecodeBody[api.Session](t, response)
	settings := testserver.DecodeBody[api.Settings](t, server.SendRequest(t, testserver.Request{Path: "/settings", Token: session.Token}))
	assert.Equal(t, user.FirmID, session.FirmID)
	assert.Equal(t, user.ToAPI(), session.User)
	assert.Equal(t, user.ToAPI(), settings.User)
}

func TestCodeWorksOnceUnderARace(t *testing.T) {
	server, user := startWithUser(t)
	request := testserver.BuildTokenRequest(server.RequestSignInCode(t, user))
	statuses := make([]int, 8)

	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = server.SendRequest(t, request).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{200, 400, 400, 400, 400, 400, 400, 400}, statuses)
}

func TestExchangeThatDiffersFromTheSignInIsRefused(t *testing.T) {
	server, user := startWithUser(t)
	cases := map[string]func(*api.TokenRequest){
		"wrong verifier":        func(request *api.TokenRequest) { request.CodeVerifier = strings.Repeat("a", 43) },
		"challenge as verifier": func(request *api.TokenRequest) { request.CodeVerifier = testserver.CodeChallenge },
		"wrong redirect":        func(request *api.TokenRequest) { request.RedirectURI += "/other" },
		"unknown code":          func(request *api.TokenRequest) { request.Code = "\x00" },
	}
	for name, override := range cases {
		t.Run(name, func(t *testing.T) {
			response := server.SendRequest(t, testserver.BuildTokenRequest(server.RequestSignInCode(t, user), override))

			response.RequireError(t, http.StatusBadRequest, api.ErrorReasonInvalidGrant)
		})
	}
}

func TestRefusedExchangeConsumesTheCode(t *testing.T) {
	server, user := startWithUser(t)
	code := server.RequestSignInCode(t, user)

	server.SendRequest(t, testserver.BuildTokenRequest(code, func(request *api.TokenRequest) { request.RedirectURI = "" }))

	server.SendRequest(t, testserver.BuildTokenRequest(code)).RequireError(t, http.StatusBadRequest, api.ErrorReasonInvalidGrant)
}

func TestCodeExpiresAfterTwoMinutes(t *testing.T) {
	server, user := startWithUser(t)
	code := server.RequestSignInCode(t, user)

	server.Clock.Advance(2 * time.Minute)

	server.SendRequest(t, testserver.BuildTokenRequest(code)).RequireError(t, http.StatusBadRequest, api.ErrorReasonInvalidGrant)
}

func TestCodeOfADeactivatedUserIsRefused(t *testing.T) {
	server, user := startWithUser(t)
	code := server.RequestSignInCode(t, user)

	require.NoError(t, server.DB.Model(&user).Update("active", false).Error)

	server.SendRequest(t, testserver.BuildTokenRequest(code)).RequireError(t, http.StatusBadRequest, api.ErrorReasonInvalidGrant)
}

func TestCodeIsRefusedAfterTheLicenceLapses(t *testing.T) {
	server, user := startWithUser(t)
	code := server.RequestSignInCode(t, user)

	require.NoError(t, server.DB.Exec("UPDATE firms SET licence_active = false").Error)

	server.SendRequest(t, testserver.BuildTokenRequest(code)).RequireError(t, http.StatusForbidden, api.ErrorReasonLicence)
}

func TestDatabaseDoesNotHoldTheCode(t *testing.T) {
	server, user := startWithUser(t)

	code := server.RequestSignInCode(t, user)

	assert.NotContains(t, strings.Join(testdb.DumpRows(t, server.DB), "\n"), code)
}

func TestCodeWorksForTwoMinutes(t *testing.T) {
	server, user := startWithUser(t)
	code := server.RequestSignInCode(t, user)

	server.Clock.Advance(2*time.Minute - time.Second)

	assert.Equal(t, http.StatusOK, server.SendRequest(t, testserver.BuildTokenRequest(code)).Status)
}
