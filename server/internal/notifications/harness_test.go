package notifications_test

import (
	"net/http"
	"net/url"
	"testing"

	"tenths/server/internal/fixtures"
	"tenths/server/internal/router"
	"tenths/server/internal/testserver"
)

type harness struct {
	*testserver.Server
	fixtures.Tenant
}

func newHarness(t *testing.T, overrides ...func(*router.Dependencies)) harness {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t, overrides...)
	return harness{Server: server, Tenant: fixtures.CreateTenant(t, server.DB)}
}

// setPassword submits the page of a link, and returns the response's status.
func (h harness) setPassword(t *testing.T, linkPath string) int {
	t.Helper()
	return h.SendRequest(t, testserver.Request{Method: http.MethodPost, Path: linkPath, Body: url.Values{"password": {testserver.Password}}}).Status
}
