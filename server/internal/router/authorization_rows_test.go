package router_test

import (
	"net/http"
	"testing"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testserver"
)

var publicRows = []matrixRow{
	{"GET /health/live", publicPolicy, buildGet("/health/live"), http.StatusOK},
	{"GET /health/ready", publicPolicy, buildGet("/health/ready"), http.StatusOK},
	{"GET /assets/*path", publicPolicy, buildGet("/assets/tokens.css"), http.StatusOK},
	{"GET /firms/:id", publicPolicy, func(_ *testing.T, s session) testserver.Request {
		return testserver.Request{Path: "/firms/" + s.Firm.ID}
	}, http.StatusOK},
	{"GET /auth/sign-in", publicPolicy, func(_ *testing.T, s session) testserver.Request {
		return testserver.Request{Path: testserver.BuildSignInPath(s.Firm.ID, nil)}
	}, http.StatusOK},
	{"POST /auth/sign-in", publicPolicy, func(_ *testing.T, s session) testserver.Request {
		return testserver.BuildSignInRequest(s.Firm.ID, s.User.Email, testserver.Password)
	}, http.StatusSeeOther},
	{"POST /auth/token", publicPolicy, func(t *testing.T, s session) testserver.Request {
		return testserver.BuildTokenRequest(s.server.RequestSignInCode(t, s.User))
	}, http.StatusOK},
}

var appRows = []matrixRow{
	{"GET /settings", sessionPolicy, buildGet("/settings"), http.StatusOK},
	{"GET /codes", sessionPolicy, buildGet("/codes"), http.StatusOK},
	{"GET /entries", sessionPolicy, buildGet("/entries"), http.StatusOK},
	{"POST /entries/push", sessionPolicy, func(t *testing.T, s session) testserver.Request {
		return s.buildRelease(t, s.BuildTimeEntry())
	}, http.StatusOK},
	{"POST /timers/sync", sessionPolicy, func(_ *testing.T, s session) testserver.Request {
		return s.buildTimerSync(fixtures.BuildTimerMutation(0, s.BuildTimer()))
	}, http.StatusOK},
	{"PATCH /preferences", sessionPolicy, func(*testing.T, session) testserver.Request {
		return buildPreferencesUpdate(api.PreferenceFieldDailyGoalMinutes, func(preferences *api.Preferences) {
			preferences.DailyGoalMinutes = new(480)
		})
	}, http.StatusOK},
	{"POST /activity", sessionPolicy, func(*testing.T, session) testserver.Request {
		return buildActivityBatch(1)
	}, http.StatusNoContent},
	{"DELETE /auth/token", signOutPolicy, func(*testing.T, session) testserver.Request {
		return testserver.Request{Method: http.MethodDelete, Path: "/auth/token"}
	}, http.StatusNoContent},
	{"GET /events", webSocketPolicy, func(*testing.T, session) testserver.Request {
		return testserver.Request{Path: "/events", Headers: map[string]string{
			"Connection":            "Upgrade",
			"Upgrade":               "websocket",
			"Sec-WebSocket-Version": "13",
			"Sec-WebSocket-Key":     "dGhlIHNhbXBsZSBub25jZQ==",
		}}
	}, http.StatusSwitchingProtocols},
}

func buildGet(path string) requestBuilder {
	return func(*testing.T, session) testserver.Request { return testserver.Request{Path: path} }
}
