package receipts_test

import (
	"io"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/objectstore"
	"tenths/server/internal/objectstore/s3test"
	"tenths/server/internal/testserver"
)

func TestAReceiptIsServedWithTheTypeOfItsContent(t *testing.T) {
	h := newHarness(t)
	for expectedType, content := range map[string]string{"image/jpeg": jpegImage, "image/png": pngImage} {
		response := h.downloadReceipt(h.createReceipt(content))

		assert.Equal(t, content, response.Body)
		assert.Equal(t, expectedType, response.Header.Get("Content-Type"))
	}
}

func TestAReceiptAtTheSizeLimitIsStoredWhole(t *testing.T) {
	h := newHarness(t)

	response := h.downloadReceipt(h.createReceipt(buildJPEG(1_048_576)))

	assert.Equal(t, 1_048_576, len(response.Body))
}

func TestAnOversizedReceiptIsRefusedBeforeItIsSent(t *testing.T) {
	h := newHarness(t)
	body := strings.NewReader(buildJPEG(1_048_577))
	request := buildUpload(uuid.New(), body)
	request.Headers["Expect"] = "100-continue"

	h.sendRequest(request).RequireError(t, http.StatusRequestEntityTooLarge, api.ErrorReasonTooLarge)

	assert.Equal(t, 1_048_577, body.Len())
}

func TestContentThatIsNotAnImageIsRefused(t *testing.T) {
	h := newHarness(t)
	for _, content := range []string{"", "%PDF-1.7", "<html></html>", "<svg></svg>", strings.Repeat("x", 1_000_000)} {
		response := h.uploadReceipt(uuid.New(), content)

		response.RequireError(t, http.StatusUnsupportedMediaType, api.ErrorReasonUnsupportedMediaType)
	}
	assert.Empty(t, h.bucket.ListKeys(t))
}

func TestAnUploadOfUnknownLengthIsRefused(t *testing.T) {
	response := newHarness(t).sendRequest(buildUpload(uuid.New(), io.MultiReader(strings.NewReader(jpegImage))))

	response.RequireError(t, http.StatusBadRequest, api.ErrorReasonInvalidRequest)
}

func TestARepeatedUploadKeepsTheFirstImage(t *testing.T) {
	h := newHarness(t)
	id := h.createReceipt(jpegImage)

	response := h.uploadReceipt(id, pngImage)

	assert.Equal(t, http.StatusNoContent, response.Status)
	assert.Equal(t, jpegImage, h.downloadReceipt(id).Body)
	assert.Len(t, h.bucket.ListKeys(t), 1)
}

// startUpload sends half of a JPEG, and returns once the server has begun to pass it to the bucket.
// The channel receives the response's status, or 0 if the request fails.
func (h harness) startUpload(id uuid.UUID) (*io.PipeWriter, <-chan int) {
	h.t.Helper()
	reader, writer := io.Pipe()
	request, err := http.NewRequestWithContext(h.t.Context(), http.MethodPut, h.server.URL+"/receipts/"+id.String(), reader)
	require.NoError(h.t, err)
	request.ContentLength, request.Close = 200_000, true
	request.Header.Set("Content-Type", "application/octet-stream")
	request.Header.Set("Authorization", "Bearer "+h.server.IssueToken(h.t, h.User))
	statuses := make(chan int, 1)
	go func() {
		defer close(statuses)
		if response, err := http.DefaultClient.Do(request); err == nil {
			defer response.Body.Close()
			statuses <- response.StatusCode
		}
	}()
	_, err = io.WriteString(writer, buildJPEG(100_000))
	require.NoError(h.t, err)
	require.Eventually(h.t, func() bool { return h.bucket.RequestCount.Load() > 0 }, 10*time.Second, time.Millisecond,
		"the server buffers the upload instead of streaming it")
	return writer, statuses
}

func TestASlowUploadDoesNotReplaceOneThatFinishedFirst(t *testing.T) {
	h, id := newHarness(t), uuid.New()
	writer, statuses := h.startUpload(id)
	h.uploadReceipt(id, pngImage)

	_, err := writer.Write(make([]byte, 100_000))

	require.NoError(t, err)
	require.NoError(t, writer.Close())
	assert.Equal(t, http.StatusNoContent, <-statuses)
	assert.Equal(t, pngImage, h.downloadReceipt(id).Body)
}

func TestAnInterruptedUploadStoresNoReceipt(t *testing.T) {
	h, id := newHarness(t), uuid.New()
	writer, statuses := h.startUpload(id)

	writer.CloseWithError(io.ErrUnexpectedEOF)

	assert.Zero(t, <-statuses)
	h.downloadReceipt(id).RequireError(t, http.StatusNotFound, api.ErrorReasonNotFound)
}

func TestAnUploadSucceedsAfterTheStoreRecovers(t *testing.T) {
	h, id := newHarness(t), uuid.New()
	h.bucket.IsDown.Store(true)
	h.uploadReceipt(id, buildJPEG(1_000_000)).RequireError(t, http.StatusServiceUnavailable, api.ErrorReasonUnavailable)

	h.bucket.IsDown.Store(false)
	h.uploadReceipt(id, jpegImage)

	assert.Equal(t, jpegImage, h.downloadReceipt(id).Body)
}

func newHarnessWithMissingBucket(t *testing.T) harness {
	t.Helper()
	settings := s3test.Start(t).Settings
	settings.Bucket = "mistyped"
	return newHarnessWithStore(t, objectstore.NewS3(settings))
}

func TestAMissingBucketIsNotDisclosed(t *testing.T) {
	response := newHarnessWithMissingBucket(t).uploadReceipt(uuid.New(), jpegImage)

	assert.JSONEq(t, `{"reason":"unavailable","message":"the object store is unavailable"}`, response.Body)
}

func TestAMissingBucketIsLogged(t *testing.T) {
	h := newHarnessWithMissingBucket(t)

	h.uploadReceipt(uuid.New(), jpegImage)

	assert.Contains(t, h.server.StopAndReadLog(t), "NoSuchBucket")
}

func TestAServerWithoutAStoreRefusesUploads(t *testing.T) {
	response := newHarnessWithStore(t, nil).uploadReceipt(uuid.New(), jpegImage)

	response.RequireError(t, http.StatusConflict, api.ErrorReasonInvalidState)
}

func (h harness) pullSettings() api.Settings {
	h.t.Helper()
	return testserver.DecodeBody[api.Settings](h.t, h.sendRequest(testserver.Request{Path: "/settings"}))
}

func TestSettingsEnableReceiptsWithAStore(t *testing.T) {
	assert.True(t, newHarness(t).pullSettings().ReceiptsEnabled)
}

func TestSettingsDisableReceiptsWithoutAStore(t *testing.T) {
	assert.False(t, newHarnessWithStore(t, nil).pullSettings().ReceiptsEnabled)
}
