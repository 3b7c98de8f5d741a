// Package settingspages serves the console's Settings pages.
package settingspages

import (
	"embed"

	"tenths/server/internal/console"
	"tenths/server/internal/overview"
	"tenths/server/internal/settings"
)

const (
	settingsPath = console.BasePath + "/settings"
	fieldsPath   = settingsPath + "/fields"
)

//go:embed templates
var templateFiles embed.FS

// Handler serves the pages.
type Handler struct {
	Editor        *settings.Editor
	Overview      *overview.Service
	IsMailEnabled bool
}

// RegisterRoutes adds the pages to the console.
func (h Handler) RegisterRoutes(routes console.Routes) {
	routes.GET("/settings", h.showSettings)
	routes.POST("/settings", console.HandleErrors(h.submitSettings))
	routes.GET("/settings/fields", showFields)
	// This path is outside /fields/, because "new" is a valid key.
	routes.GET("/settings/new-field", showNewField)
	routes.POST("/settings/new-field", console.HandleErrors(h.submitNewField))
	routes.GET("/settings/fields/:key", console.HandleErrors(showField))
	routes.POST("/settings/fields/:key", console.HandleErrors(h.submitField))
	routes.POST("/settings/fields/:key/remove", console.HandleErrors(h.submitFieldRemoval))
}

func buildTabs(currentPath string) []console.Tab {
	return []console.Tab{
		{Label: "General", URL: settingsPath, IsCurrent: currentPath == settingsPath},
		{Label: "User-defined fields", URL: fieldsPath, IsCurrent: currentPath == fieldsPath},
	}
}
