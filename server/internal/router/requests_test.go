package router_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testserver"
)

// session is a tenant's timekeeper, signed in to a server.
type session struct {
	fixtures.Tenant
	server *testserver.Server
}

func startSession(t *testing.T) session {
	t.Helper()
	return createSession(t, testserver.Start(t))
}

// createSession returns a session in a new firm.
func createSession(t *testing.T, server *testserver.Server) session {
	t.Helper()
	return session{Tenant: fixtures.CreateTenant(t, server.DB), server: server}.createColleague(t)
}

// createColleague returns a session for a new user of the same firm, who has testserver.Password.
func (s session) createColleague(t *testing.T) session {
	t.Helper()
	s.User = fixtures.CreateUser(t, s.server.DB, s.Firm.ID, testserver.WithPassword(t))
	return s
}

func (s session) sendRequest(t *testing.T, request testserver.Request) testserver.Response {
	t.Helper()
	request.Token = s.server.IssueToken(t, s.User)
	return s.server.SendRequest(t, request)
}

func (s session) buildPush(mutations ...api.EntryMutation) testserver.Request {
	body := api.EntryPush{SyncEpoch: s.Firm.SyncEpoch, Mutations: mutations}
	return testserver.Request{Method: http.MethodPost, Path: "/entries/push", Body: body}
}

func (s session) buildRelease(t *testing.T, entry any) testserver.Request {
	t.Helper()
	return s.buildPush(fixtures.BuildEntryMutation(t, api.EntryActionRelease, 0, entry))
}

func (s session) buildTimerSync(mutations ...api.TimerMutation) testserver.Request {
	body := api.TimerSync{SyncEpoch: s.Firm.SyncEpoch, Mutations: mutations}
	return testserver.Request{Method: http.MethodPost, Path: "/timers/sync", Body: body}
}

func buildPreferencesUpdate(field api.PreferenceField, override func(*api.Preferences)) testserver.Request {
	preferences := api.Preferences{PinnedMatters: []api.PinnedMatter{}, Abbreviations: []api.Abbreviation{}, DaysOff: []types.Date{}}
	override(&preferences)
	body := api.PreferencesUpdate{UpdateMask: []api.PreferenceField{field}, Preferences: preferences}
	return testserver.Request{Method: http.MethodPatch, Path: "/preferences", Body: body}
}

func buildActivityBatch(eventCount int) testserver.Request {
	body := api.ActivityBatch{Events: make([]api.ActivityEvent, eventCount)}
	for index := range body.Events {
		body.Events[index] = api.ActivityEvent{ID: uuid.New(), Type: "app_opened", At: fixtures.Now}
	}
	return testserver.Request{Method: http.MethodPost, Path: "/activity", Body: body}
}
