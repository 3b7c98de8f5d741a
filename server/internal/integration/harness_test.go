package integration_test

import (
	"net/http"
	"testing"

	"gorm.io/gorm"

	"tenths/server/internal/fixtures"
	"tenths/server/internal/testserver"
)

// harness calls the server with an API key of the tenant.
type harness struct {
	fixtures.Tenant
	t      *testing.T
	server *testserver.Server
	db     *gorm.DB
	secret string
}

func newHarness(t *testing.T) harness {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t)
	tenant := fixtures.CreateTenant(t, server.DB)
	return harness{Tenant: tenant, t: t, server: server, db: server.DB, secret: tenant.CreateAPIKey(t, server.DB).Secret}
}

func (h harness) sendGet(path string) testserver.Response {
	h.t.Helper()
	return h.server.SendRequest(h.t, testserver.Request{Path: path, Token: h.secret})
}

func (h harness) sendPost(path string, body any) testserver.Response {
	h.t.Helper()
	return h.server.SendRequest(h.t, testserver.Request{Method: http.MethodPost, Path: path, Token: h.secret, Body: body})
}
