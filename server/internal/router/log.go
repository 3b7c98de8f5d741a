package router

import (
	"log/slog"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"

	"tenths/server/internal/apperror"
	"tenths/server/internal/web"
)

// logRequests writes one line per request. It logs the route pattern instead of the URL, and a
// refusal's reason instead of its message, because URLs and messages can hold the caller's input.
func logRequests(logger *slog.Logger) gin.HandlerFunc {
	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		attributes := []slog.Attr{
			slog.String("method", c.Request.Method),
			slog.String("route", c.FullPath()),
			slog.Int("status", c.Writer.Status()),
			slog.Int64("duration_ms", time.Since(startedAt).Milliseconds()),
			slog.String("client_ip", c.ClientIP()),
		}
		for _, key := range []string{web.LogKeyFirmID, web.LogKeyUserID} {
			if value := c.GetString(key); value != "" {
				attributes = append(attributes, slog.String(key, value))
			}
		}
		level := slog.LevelInfo
		if lastError := c.Errors.Last(); lastError != nil {
			attributes = append(attributes, slog.String("reason", string(apperror.GetReason(lastError))))
			// A phone that loses its connection cancels the request, which is not a server fault.
			if apperror.GetStatus(lastError) >= http.StatusInternalServerError && c.Request.Context().Err() == nil {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", lastError.Error()))
			}
		}
		logger.LogAttrs(c.Request.Context(), level, "request", attributes...)
	}
}
