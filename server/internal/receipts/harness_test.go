package receipts_test

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/fixtures"
	"tenths/server/internal/objectstore"
	"tenths/server/internal/objectstore/s3test"
	"tenths/server/internal/receipts"
	"tenths/server/internal/router"
	"tenths/server/internal/testserver"
)

const (
	jpegImage = "\xff\xd8\xff taxi fare"
	pngImage  = "\x89PNG\r\n\x1a\n court fee"
)

// harness is a timekeeper on a server whose S3 client connects to bucket.
type harness struct {
	fixtures.Tenant
	t       *testing.T
	server  *testserver.Server
	bucket  *s3test.Server
	objects receipts.ObjectStore
}

func newHarness(t *testing.T) harness {
	t.Helper()
	bucket := s3test.Start(t)
	h := newHarnessWithStore(t, objectstore.NewS3(bucket.Settings))
	h.bucket = bucket
	return h
}

func newHarnessWithStore(t *testing.T, objects receipts.ObjectStore) harness {
	t.Helper()
	t.Parallel()
	server := testserver.Start(t, func(dependencies *router.Dependencies) { dependencies.ObjectStore = objects })
	return harness{Tenant: fixtures.CreateTenant(t, server.DB), t: t, server: server, objects: objects}
}

func (h harness) createColleague() harness {
	h.User = fixtures.CreateUser(h.t, h.server.DB, h.Firm.ID)
	return h
}

func (h harness) sendRequest(request testserver.Request) testserver.Response {
	h.t.Helper()
	request.Token = h.server.IssueToken(h.t, h.User)
	return h.server.SendRequest(h.t, request)
}

func buildUpload(id uuid.UUID, body io.Reader) testserver.Request {
	return testserver.Request{
		Method:  http.MethodPut,
		Path:    "/receipts/" + id.String(),
		Headers: map[string]string{"Content-Type": "application/octet-stream"},
		Body:    body,
	}
}

func buildJPEG(sizeBytes int) string {
	return jpegImage + strings.Repeat("x", sizeBytes-len(jpegImage))
}

func (h harness) uploadReceipt(id uuid.UUID, content string) testserver.Response {
	h.t.Helper()
	return h.sendRequest(buildUpload(id, strings.NewReader(content)))
}

func (h harness) downloadReceipt(id uuid.UUID) testserver.Response {
	h.t.Helper()
	return h.sendRequest(testserver.Request{Path: "/receipts/" + id.String()})
}

func (h harness) createReceipt(content string) uuid.UUID {
	h.t.Helper()
	id := uuid.New()
	response := h.uploadReceipt(id, content)
	require.Equal(h.t, http.StatusNoContent, response.Status, response.Body)
	return id
}

// pushExpense applies action to a new expense of 37.50 that references receiptIDs.
func (h harness) pushExpense(action api.EntryAction, receiptIDs ...uuid.UUID) api.EntryMutationResult {
	h.t.Helper()
	expense := h.BuildExpense()
	expense.ReceiptIDs = append(expense.ReceiptIDs, receiptIDs...)
	push := api.EntryPush{
		SyncEpoch: h.Firm.SyncEpoch,
		Mutations: []api.EntryMutation{fixtures.BuildEntryMutation(h.t, action, 0, expense)},
	}
	response := h.sendRequest(testserver.Request{Method: http.MethodPost, Path: "/entries/push", Body: push})
	return testserver.DecodeBody[api.EntryPushResults](h.t, response).Results[0]
}
