package router

import (
	"cmp"
	"net/http"

	"github.com/gin-gonic/gin"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/receipts"
)

const (
	defaultMaxBodyBytes = 4 << 20
	maxSignInBodyBytes  = 16 << 10
)

// maxBodyBytesByOperation overrides defaultMaxBodyBytes.
var maxBodyBytesByOperation = map[string]int64{
	"createToken":   maxSignInBodyBytes,
	"uploadReceipt": receipts.MaxSizeBytes,
}

// limitOperationBodies refuses a declared length above the limit before reading, and bounds a chunked body.
func limitOperationBodies(operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		operationID := operations.getRoute(c).Operation.OperationID
		maxBytes := cmp.Or(maxBodyBytesByOperation[operationID], defaultMaxBodyBytes)
		if c.Request.ContentLength > maxBytes {
			apperror.Respond(c, newBodyTooLargeError(maxBytes))
			return
		}
		c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, maxBytes)
	}
}

func newBodyTooLargeError(maxBytes int64) error {
	return apperror.New(api.ErrorReasonTooLarge, "request body exceeds %d bytes", maxBytes)
}
