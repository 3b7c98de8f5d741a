package router_test

import (
	"fmt"
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/testserver"
)

var apiKeyPolicy = accessPolicy{
	securityScheme: "apiKey",
	setCredential:  setBearerToken,
	accepted:       []caller{apiKeyCaller},
	refused: []refusal{
		{
			callers: []caller{anonymousCaller, appCaller, administratorCaller, revokedAPIKeyCaller, apiKeyHashCaller},
			checkResponse: func(t *testing.T, response testserver.Response) {
				assert.Equal(t, http.StatusUnauthorized, response.Status)
				assert.JSONEq(t, `{"reason":"unauthorized","message":"API key is missing, invalid or revoked"}`, response.Body)
			},
		},
		{callers: []caller{unlicensedAPIKeyCaller}, checkResponse: lapsedLicence.checkResponse},
	},
}

var (
	apiKeyCaller = caller{"an API key", func(t *testing.T, s session) string {
		return s.CreateAPIKey(t, s.server.DB).Secret
	}}
	apiKeyHashCaller = caller{"the stored hash of an API key", func(t *testing.T, s session) string {
		return s.CreateAPIKey(t, s.server.DB).SecretHash
	}}
	revokedAPIKeyCaller = caller{"a revoked API key", func(t *testing.T, s session) string {
		issued := s.CreateAPIKey(t, s.server.DB)
		require.NoError(t, s.server.DB.Model(&issued.Key).Update("revoked_at", s.server.Clock.Now()).Error)
		return issued.Secret
	}}
	unlicensedAPIKeyCaller = caller{"an API key with a lapsed licence", func(t *testing.T, s session) string {
		require.NoError(t, s.server.DB.Model(&s.Firm).Update("licence_active", false).Error)
		return apiKeyCaller.createCredential(t, s)
	}}
)

var integrationRows = []matrixRow{
	buildUpsertRow("/integration/clients", api.ClientUpsert{Number: "20001", Name: new("Birch Mills")}),
	buildUpsertRow("/integration/matters", api.MatterUpsert{ClientNumber: "10234", Number: "0018", Name: new("Depot Sale")}),
	buildUpsertRow("/integration/tasks", api.LabelledCodeUpsert{Code: "L110", Label: new("Fact Investigation")}),
	buildUpsertRow("/integration/activity-codes", api.LabelledCodeUpsert{Code: "A101", Label: new("Plan")}),
	buildUpsertRow("/integration/expense-codes", api.ExpenseCodeUpsert{Code: "E101", Label: new("Copying")}),
	{"POST /integration/batches", apiKeyPolicy, withReleasedEntry(buildPost("/integration/batches", nil)), http.StatusCreated},
	{"GET /integration/batches", apiKeyPolicy, withBatch(buildGet("/integration/batches")), http.StatusOK},
	{"GET /integration/batches/:number/rows", apiKeyPolicy, withBatch(buildGet("/integration/batches/1/rows")), http.StatusOK},
	{"POST /integration/rejections", apiKeyPolicy, func(t *testing.T, s session) testserver.Request {
		key := s.ReleaseTime(t, s.server.DB)
		body := api.Rejection{Reason: "Too vague", Releases: []api.ReleaseKey{{TimekeeperID: key.UserID, EntryID: key.ID, ReleaseNumber: 1}}}
		return testserver.Request{Method: http.MethodPost, Path: "/integration/rejections", Body: body}
	}, http.StatusOK},
}

var billingPageRows = []matrixRow{
	{"GET /console", consolePolicy, buildGet("/console"), http.StatusOK},
	{"GET /console/review", consolePolicy, withReleasedEntry(buildGet("/console/review")), http.StatusOK},
	{"POST /console/review", licensedConsolePolicy, func(t *testing.T, s session) testserver.Request {
		key := s.ReleaseTime(t, s.server.DB)
		form := url.Values{"entry": {fmt.Sprintf("%s:%s:1", key.UserID, key.ID)}, "reason": {"Too vague"}}
		return testserver.Request{Method: http.MethodPost, Path: "/console/review", Body: form}
	}, http.StatusSeeOther},
	{"GET /console/exports", consolePolicy, withBatch(buildGet("/console/exports")), http.StatusOK},
	{"POST /console/exports", consolePolicy, withReleasedEntry(buildPost("/console/exports", nil)), http.StatusSeeOther},
	{"GET /console/exports/:number/:format", consolePolicy, withBatch(buildGet("/console/exports/1/csv")), http.StatusOK},
	{"GET /console/api-keys", consolePolicy, buildGet("/console/api-keys"), http.StatusOK},
	{"POST /console/api-keys", licensedConsolePolicy, buildPost("/console/api-keys", url.Values{"name": {"Ledger"}}), http.StatusOK},
	{"POST /console/api-keys/:id/revoke", consolePolicy, func(t *testing.T, s session) testserver.Request {
		return testserver.Request{Method: http.MethodPost, Path: fmt.Sprintf("/console/api-keys/%s/revoke", s.CreateAPIKey(t, s.server.DB).ID)}
	}, http.StatusSeeOther},
}

func buildUpsertRow(path string, code any) matrixRow {
	return matrixRow{"POST " + path, apiKeyPolicy, func(*testing.T, session) testserver.Request {
		return testserver.Request{Method: http.MethodPost, Path: path, Body: []any{code}}
	}, http.StatusOK}
}

func withReleasedEntry(buildRequest requestBuilder) requestBuilder {
	return func(t *testing.T, s session) testserver.Request {
		s.ReleaseTime(t, s.server.DB)
		return buildRequest(t, s)
	}
}

func withBatch(buildRequest requestBuilder) requestBuilder {
	return withReleasedEntry(func(t *testing.T, s session) testserver.Request {
		s.CreateBatch(t, s.server.DB)
		return buildRequest(t, s)
	})
}
