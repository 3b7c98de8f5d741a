package apperror

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"tenths/server/api"
)

var statusByReason = map[api.ErrorReason]int{
	api.ErrorReasonInvalidRequest:       http.StatusBadRequest,
	api.ErrorReasonInvalidGrant:         http.StatusBadRequest,
	api.ErrorReasonUnauthorized:         http.StatusUnauthorized,
	api.ErrorReasonLicence:              http.StatusForbidden,
	api.ErrorReasonForbidden:            http.StatusForbidden,
	api.ErrorReasonNotFound:             http.StatusNotFound,
	api.ErrorReasonSyncEpochChanged:     http.StatusConflict,
	api.ErrorReasonInvalidState:         http.StatusConflict,
	api.ErrorReasonTooLarge:             http.StatusRequestEntityTooLarge,
	api.ErrorReasonUnsupportedMediaType: http.StatusUnsupportedMediaType,
	api.ErrorReasonRateLimited:          http.StatusTooManyRequests,
	api.ErrorReasonInternal:             http.StatusInternalServerError,
	api.ErrorReasonUnavailable:          http.StatusServiceUnavailable,
}

// GetStatus returns the HTTP status for a non-nil error.
func GetStatus(err error) int {
	return statusByReason[GetReason(err)]
}

// Respond aborts the request with err as an ErrorBody, and records err for the request log.
func Respond(c *gin.Context, err error) {
	_ = c.Error(err)
	c.AbortWithStatusJSON(GetStatus(err), api.ErrorBody{Reason: GetReason(err), Message: GetMessage(err)})
}
