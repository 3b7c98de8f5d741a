package router

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
)

const readinessTimeout = 2 * time.Second

var errDatabaseUnavailable = apperror.New(api.ErrorReasonUnavailable, "database is unreachable")

func registerHealthRoutes(routes gin.IRoutes, db *gorm.DB) {
	routes.GET("/health/live", respondHealthy)
	routes.GET("/health/ready", func(c *gin.Context) {
		ctx, cancel := context.WithTimeout(c.Request.Context(), readinessTimeout)
		defer cancel()
		if err := db.WithContext(ctx).Exec("SELECT 1").Error; err != nil {
			apperror.Respond(c, fmt.Errorf("%w: %w", errDatabaseUnavailable, err))
			return
		}
		respondHealthy(c)
	})
}

func respondHealthy(c *gin.Context) {
	c.JSON(http.StatusOK, gin.H{"status": "ok"})
}
