package web

import (
	"fmt"
	"runtime/debug"

	"github.com/gin-gonic/gin"
)

// RecoverPanics returns middleware that passes a panic to respondError. Gin gets no writer, because
// its own report includes the URL and cookies.
func RecoverPanics(respondError func(*gin.Context, error)) gin.HandlerFunc {
	return gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
		respondError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
	})
}
