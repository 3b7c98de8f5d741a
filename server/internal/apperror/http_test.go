package apperror_test

import (
	"errors"
	"fmt"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/apperror"
)

func recordResponse(err error) *httptest.ResponseRecorder {
	gin.SetMode(gin.TestMode)
	recorder := httptest.NewRecorder()
	c, _ := gin.CreateTestContext(recorder)
	apperror.Respond(c, err)
	return recorder
}

func TestWrappedErrorKeepsItsReasonAndMessage(t *testing.T) {
	response := recordResponse(fmt.Errorf("load row: %w", apperror.New(api.ErrorReasonNotFound, "no matter %d", 7)))

	assert.Equal(t, http.StatusNotFound, response.Code)
	assert.JSONEq(t, `{"reason":"not_found","message":"no matter 7"}`, response.Body.String())
}

func TestUncodedErrorDisclosesNothing(t *testing.T) {
	response := recordResponse(errors.New("relation entries does not exist"))

	assert.Equal(t, http.StatusInternalServerError, response.Code)
	assert.JSONEq(t, `{"reason":"internal","message":"internal server error"}`, response.Body.String())
}

func TestEveryReasonInTheSpecHasAnErrorStatus(t *testing.T) {
	spec, err := api.LoadSpec()
	require.NoError(t, err)

	for _, reason := range spec.Components.Schemas["ErrorReason"].Value.Enum {
		status := apperror.GetStatus(apperror.New(api.ErrorReason(reason.(string)), "message"))
		assert.GreaterOrEqual(t, status, http.StatusBadRequest, reason)
	}
}
