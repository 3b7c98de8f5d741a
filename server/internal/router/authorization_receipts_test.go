package router_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"tenths/server/internal/objectstore"
	"tenths/server/internal/objectstore/s3test"
	"tenths/server/internal/router"
	"tenths/server/internal/testserver"
)

const receiptID = "00000000-0000-4000-8000-000000000001"

var receiptRows = []matrixRow{
	{"PUT /receipts/:id", sessionPolicy, buildReceiptUpload, http.StatusNoContent},
	{"GET /receipts/:id", sessionPolicy, withReceipt(buildGet("/receipts/" + receiptID)), http.StatusOK},
	{"GET /console/review/receipts/:userID/:id", consolePolicy, withReceipt(func(_ *testing.T, s session) testserver.Request {
		return testserver.Request{Path: "/console/review/receipts/" + s.User.ID.String() + "/" + receiptID}
	}), http.StatusOK},
}

func withObjectStore(t *testing.T) func(*router.Dependencies) {
	return func(dependencies *router.Dependencies) {
		dependencies.ObjectStore = objectstore.NewS3(s3test.Start(t).Settings)
	}
}

func buildReceiptUpload(*testing.T, session) testserver.Request {
	return testserver.Request{
		Method:  http.MethodPut,
		Path:    "/receipts/" + receiptID,
		Headers: map[string]string{"Content-Type": "application/octet-stream"},
		Body:    strings.NewReader("\xff\xd8\xff"),
	}
}

func withReceipt(buildRequest requestBuilder) requestBuilder {
	return func(t *testing.T, s session) testserver.Request {
		require.Equal(t, http.StatusNoContent, s.sendRequest(t, buildReceiptUpload(t, s)).Status)
		return buildRequest(t, s)
	}
}
