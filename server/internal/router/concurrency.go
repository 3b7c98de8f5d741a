package router

import (
	"bytes"
	"fmt"
	"io"
	"sync"

	"github.com/gin-gonic/gin"
	"golang.org/x/sync/semaphore"

	"tenths/server/internal/apperror"
)

// limitConcurrency runs at most maxCount requests at a time, in order of arrival. A waiting request
// holds only its undecoded body, and leaves the queue when its client disconnects. A request counts
// from the end of its body to the start of its response, so a slow network delays no other request.
func limitConcurrency(maxCount int64) gin.HandlerFunc {
	permits := semaphore.NewWeighted(maxCount)
	return func(c *gin.Context) {
		// net/http detects a closed HTTP/1.1 connection only after the whole body has been read.
		body, err := io.ReadAll(c.Request.Body)
		if err != nil {
			respondRequestError(c, err)
			return
		}
		c.Request.Body = io.NopCloser(bytes.NewReader(body))

		if err := permits.Acquire(c.Request.Context(), 1); err != nil {
			apperror.Respond(c, fmt.Errorf("wait for one of %d permits: %w", maxCount, err))
			return
		}
		releasePermit := sync.OnceFunc(func() { permits.Release(1) })
		defer releasePermit()
		c.Writer = observedWriter{ResponseWriter: c.Writer, beforeWrite: releasePermit}
		c.Next()
	}
}

type observedWriter struct {
	gin.ResponseWriter
	beforeWrite func()
}

func (w observedWriter) Write(data []byte) (int, error) {
	w.beforeWrite()
	return w.ResponseWriter.Write(data)
}
