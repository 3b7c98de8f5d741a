package billingpages_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tenths/server/internal/firms"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/testserver"
)

// harness is a tenant and its administrator's session on Friday 22 January 2027.
type harness struct {
	fixtures.Tenant
	testserver.ConsoleSession
	t      *testing.T
	server *testserver.Server
	db     *gorm.DB
}

func newHarness(t *testing.T, overrides ...func(*firms.Firm)) harness {
	t.Helper()
	t.Parallel()
	console := testserver.StartConsole(t, overrides...)
	return harness{Tenant: console.Tenant, ConsoleSession: console.ConsoleSession, t: t, server: console.Server, db: console.Server.DB}
}

func (h harness) readTexts(path, selector string) []string {
	h.t.Helper()
	response := h.GetPage(h.t, path)
	require.Equal(h.t, http.StatusOK, response.Status)
	return response.ListTexts(h.t, selector)
}
