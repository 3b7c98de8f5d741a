package router

import (
	"tenths/server/internal/activity"
	"tenths/server/internal/codes"
	"tenths/server/internal/entries"
	"tenths/server/internal/firms"
	"tenths/server/internal/integration"
	"tenths/server/internal/preferences"
	"tenths/server/internal/receipts"
	"tenths/server/internal/settings"
	"tenths/server/internal/signin"
	"tenths/server/internal/timers"
)

// The aliases give the embedded Handler types distinct field names.
type (
	activityHandler    = activity.Handler
	codesHandler       = codes.Handler
	entriesHandler     = entries.Handler
	firmsHandler       = firms.Handler
	integrationHandler = integration.Handler
	preferencesHandler = preferences.Handler
	receiptsHandler    = receipts.Handler
	settingsHandler    = settings.Handler
	signInHandler      = signin.Handler
	timersHandler      = timers.Handler
)

// apiServer implements api.StrictServerInterface by embedding each feature's handler.
type apiServer struct {
	*activityHandler
	*codesHandler
	*entriesHandler
	*firmsHandler
	*integrationHandler
	*preferencesHandler
	*receiptsHandler
	*settingsHandler
	*signInHandler
	*timersHandler
}

func newAPIServer(dependencies Dependencies, services services) apiServer {
	return apiServer{
		activityHandler:    activity.NewHandler(services.activity),
		codesHandler:       codes.NewHandler(services.codes),
		entriesHandler:     entries.NewHandler(services.entries),
		firmsHandler:       firms.NewHandler(dependencies.DB),
		integrationHandler: integration.NewHandler(services.codeEditor, services.exports, services.entries, services.mail),
		preferencesHandler: preferences.NewHandler(services.preferences),
		receiptsHandler:    receipts.NewHandler(services.receipts),
		settingsHandler:    settings.NewHandler(services.preferences, services.receipts.IsEnabled()),
		signInHandler:      signin.NewHandler(services.signIn),
		timersHandler:      timers.NewHandler(services.timers),
	}
}
