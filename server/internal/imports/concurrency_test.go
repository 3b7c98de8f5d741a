package imports

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/internal/codes"
)

func TestAFileWaitsWhileAnotherIsBeingImported(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		service := NewService(nil)
		require.True(t, service.parserLimit.TryAcquire(1))
		ctx, cancel := context.WithTimeout(t.Context(), time.Minute)
		defer cancel()

		_, err := service.ImportFile(ctx, Request{Type: codes.TypeClients})

		assert.ErrorIs(t, err, context.DeadlineExceeded)
	})
}
