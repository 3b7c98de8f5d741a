package router

import (
	"github.com/gin-gonic/gin"

	"tenths/server/internal/console"
)

func registerConsole(engine *gin.Engine, dependencies Dependencies, services services) {
	shell := console.NewShell(dependencies.DB, services.tokens, services.passwords, dependencies.PublicURL)
	routes := shell.RegisterRoutes(engine)
	_ = routes
}
