package router_test

import (
	"net/http"
	"net/url"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/codes"
	"tenths/server/internal/firms"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/imports"
	"tenths/server/internal/passwordlinks"
	"tenths/server/internal/testdb"
	"tenths/server/internal/testserver"
)

var (
	codeForm     = url.Values{"number": {"20001"}, "name": {"Birch Foods"}}
	personForm   = url.Values{"name": {"Priya Raman"}, "email": {"priya@firm.example"}, "role": {"timekeeper"}}
	fieldForm    = url.Values{"key": {"location"}, "label": {"Work location"}, "type": {"text"}, "appliesTo": {"both"}}
	settingsForm = url.Values{
		"firmName": {"Renamed LLP"}, "currency": {"GBP"}, "timeZone": {"UTC"}, "roundingMinutes": {"15"},
		"minEntryHours": {"0.25"}, "maxDayHours": {"16"}, "dailyGoal": {"8"}, "workingDays": {"1"},
	}
)

var consoleRows = slices.Concat(publicConsoleRows, firmConsoleRows, recordConsoleRows)

var publicConsoleRows = []matrixRow{
	{"GET /console/sign-in", publicPolicy, buildGet("/console/sign-in"), http.StatusOK},
	{"POST /console/sign-in", publicPolicy, func(t *testing.T, s session) testserver.Request {
		promoteUser(t, s)
		return buildPost("/console/sign-in", url.Values{"firm": {s.Firm.ID}, "email": {s.User.Email}, "password": {testserver.Password}})(t, s)
	}, http.StatusSeeOther},
	{"GET /auth/set-password", publicPolicy, buildRecordGet(createLinkPath, ""), http.StatusOK},
	{"POST /auth/set-password", publicPolicy, buildRecordPost(createLinkPath, "", url.Values{"password": {testserver.Password}}), http.StatusOK},
}

// firmConsoleRows act on the caller's own firm and name no stored record.
var firmConsoleRows = []matrixRow{
	{"POST /console/sign-out", consolePolicy, buildPost("/console/sign-out", nil), http.StatusSeeOther},
	{"GET /console/codes", consolePolicy, buildGet("/console/codes"), http.StatusOK},
	{"GET /console/codes/:type", consolePolicy, buildGet("/console/codes/matters"), http.StatusOK},
	{"POST /console/codes/:type/utbms", licensedConsolePolicy, buildPost("/console/codes/tasks/utbms", nil), http.StatusSeeOther},
	{"GET /console/codes/:type/new", consolePolicy, buildGet("/console/codes/matters/new"), http.StatusOK},
	{"POST /console/codes/:type/new", licensedConsolePolicy, buildPost("/console/codes/clients/new", codeForm), http.StatusSeeOther},
	{"GET /console/codes/:type/import", consolePolicy, buildGet("/console/codes/clients/import"), http.StatusOK},
	{"POST /console/codes/:type/import", licensedConsolePolicy, func(t *testing.T, _ session) testserver.Request {
		return testserver.BuildUpload(t, "/console/codes/clients/import", "clients.csv", "Number,Name\n1,Birch\n")
	}, http.StatusSeeOther},
	{"GET /console/people", consolePolicy, buildGet("/console/people"), http.StatusOK},
	{"GET /console/people/new", consolePolicy, buildGet("/console/people/new"), http.StatusOK},
	{"POST /console/people/new", licensedConsolePolicy, buildPost("/console/people/new", personForm), http.StatusOK},
	{"GET /console/settings", consolePolicy, buildGet("/console/settings"), http.StatusOK},
	{"POST /console/settings", licensedConsolePolicy, buildPost("/console/settings", settingsForm), http.StatusSeeOther},
	{"GET /console/settings/fields", consolePolicy, buildGet("/console/settings/fields"), http.StatusOK},
	{"GET /console/settings/new-field", consolePolicy, buildGet("/console/settings/new-field"), http.StatusOK},
	{"POST /console/settings/new-field", licensedConsolePolicy, buildPost("/console/settings/new-field", fieldForm), http.StatusSeeOther},
	{"GET /console/audit", consolePolicy, buildGet("/console/audit"), http.StatusOK},
	{"GET /console/audit/activity", consolePolicy, buildGet("/console/audit/activity"), http.StatusOK},
}

// recordConsoleRows name a record of the session's firm in their path.
var recordConsoleRows = []matrixRow{
	{"GET /console/codes/:type/:id", consolePolicy, buildRecordGet(getClientPath, ""), http.StatusOK},
	{"POST /console/codes/:type/:id", licensedConsolePolicy, buildRecordPost(getClientPath, "", codeForm), http.StatusSeeOther},
	{"GET /console/codes/:type/:id/guidelines", consolePolicy, buildRecordGet(getClientPath, "/guidelines"), http.StatusOK},
	{"POST /console/codes/:type/:id/guidelines", licensedConsolePolicy, buildRecordPost(getClientPath, "/guidelines", nil), http.StatusSeeOther},
	{"POST /console/codes/:type/:id/guidelines/remove", licensedConsolePolicy,
		buildRecordPost(getClientPath, "/guidelines/remove", nil), http.StatusSeeOther},
	{"GET /console/codes/:type/import/:id", consolePolicy, buildRecordGet(createUploadPath, ""), http.StatusOK},
	{"POST /console/codes/:type/import/:id", licensedConsolePolicy, buildRecordPost(createUploadPath, "", nil), http.StatusSeeOther},
	{"GET /console/people/:id", consolePolicy, buildRecordGet(createPersonPath, ""), http.StatusOK},
	{"POST /console/people/:id", licensedConsolePolicy, buildRecordPost(createPersonPath, "", personForm), http.StatusSeeOther},
	{"POST /console/people/:id/password-link", licensedConsolePolicy, buildRecordPost(createPersonPath, "/password-link", nil), http.StatusOK},
	{"POST /console/people/:id/invitation", licensedConsolePolicy, buildRecordPost(createInvitedPersonPath, "/invitation", nil), http.StatusSeeOther},
	{"POST /console/people/:id/unlink", licensedConsolePolicy, buildRecordPost(createPersonPath, "/unlink", nil), http.StatusSeeOther},
	{"POST /console/people/:id/reactivate", licensedConsolePolicy, buildRecordPost(createPersonPath, "/reactivate", nil), http.StatusSeeOther},
	{"POST /console/people/:id/deactivate", consolePolicy, buildRecordPost(createPersonPath, "/deactivate", nil), http.StatusSeeOther},
	{"POST /console/people/:id/sign-out", consolePolicy, buildRecordPost(createPersonPath, "/sign-out", nil), http.StatusSeeOther},
	{"GET /console/settings/fields/:key", consolePolicy, buildRecordGet(createFieldPath, ""), http.StatusOK},
	{"POST /console/settings/fields/:key", licensedConsolePolicy, buildRecordPost(createFieldPath, "", fieldForm), http.StatusSeeOther},
	{"POST /console/settings/fields/:key/remove", licensedConsolePolicy, buildRecordPost(createFieldPath, "/remove", nil), http.StatusSeeOther},
}

func TestConsoleHidesTheRecordsOfAnotherFirm(t *testing.T) {
	t.Parallel()
	server := testserver.Start(t)
	for _, row := range recordConsoleRows {
		t.Run(row.route, func(t *testing.T) {
			request := row.buildRequest(t, createSession(t, server))
			otherAdministrator := server.OpenConsole(t, createSession(t, server).Firm.ID)
			expectedRows := testdb.DumpRows(t, server.DB)

			response := otherAdministrator.SendRequest(t, request)

			assert.Equal(t, http.StatusNotFound, response.Status)
			assert.Equal(t, expectedRows, testdb.DumpRows(t, server.DB))
		})
	}
}

type pathBuilder func(t *testing.T, s session) string

func buildRecordGet(buildPath pathBuilder, suffix string) requestBuilder {
	return func(t *testing.T, s session) testserver.Request {
		return testserver.Request{Path: buildPath(t, s) + suffix}
	}
}

func buildRecordPost(buildPath pathBuilder, suffix string, form url.Values) requestBuilder {
	return func(t *testing.T, s session) testserver.Request {
		return testserver.Request{Method: http.MethodPost, Path: buildPath(t, s) + suffix, Body: form}
	}
}

func getClientPath(_ *testing.T, s session) string {
	return "/console/codes/clients/" + s.Client.ID
}

func createPersonPath(t *testing.T, s session) string {
	return "/console/people/" + s.createColleague(t).User.ID.String()
}

func createInvitedPersonPath(t *testing.T, s session) string {
	return "/console/people/" + fixtures.CreateUser(t, s.server.DB, s.Firm.ID).ID.String()
}

func createFieldPath(t *testing.T, s session) string {
	definition := api.UDFDef{Key: "location", Label: "Location", Type: api.UDFDefTypeText, AppliesTo: api.UDFDefAppliesToTime}
	require.NoError(t, s.server.DB.Updates(&firms.Firm{ID: s.Firm.ID, UDFDefs: []api.UDFDef{definition}}).Error)
	return "/console/settings/fields/location"
}

func createUploadPath(t *testing.T, s session) string {
	id, err := imports.NewUploadStore(s.server.DB, s.server.Clock).SaveUpload(t.Context(), imports.Upload{
		FirmID: s.Firm.ID, CodeType: codes.TypeClients, FileName: "clients.csv", Content: []byte("Number,Name\n1,Birch\n"),
	})
	require.NoError(t, err)
	return "/console/codes/clients/import/" + id.String()
}

func createLinkPath(t *testing.T, s session) string {
	link, err := passwordlinks.NewService(s.server.DB, s.server.Clock, nil, url.URL{Path: "/"}).CreateLink(s.server.DB, s.User, time.Hour)
	require.NoError(t, err)
	return link.URL
}
