package router

import (
	"github.com/gin-gonic/gin"

	"tenths/server/internal/console"
	"tenths/server/internal/console/billingpages"
)

func registerConsole(engine *gin.Engine, dependencies Dependencies, services services) {
	shell := console.NewShell(dependencies.DB, services.tokens, services.passwords, dependencies.PublicURL)
	routes := shell.RegisterRoutes(engine)
	billingpages.Handler{
		Clock:    dependencies.Clock,
		Overview: services.overview,
		Review:   services.review,
		Entries:  services.entries,
		Exports:  services.exports,
		APIKeys:  services.apiKeys,
	}.RegisterRoutes(routes)
}
