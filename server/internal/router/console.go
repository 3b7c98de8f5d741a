package router

import (
	"tenths/server/internal/console"
	"tenths/server/internal/console/auditpages"
	"tenths/server/internal/console/billingpages"
	"tenths/server/internal/console/codepages"
	"tenths/server/internal/console/peoplepages"
	"tenths/server/internal/console/settingspages"
	"tenths/server/internal/imports"
)

func registerConsole(routes console.Routes, dependencies Dependencies, services services) {
	billingpages.Handler{
		Clock:    dependencies.Clock,
		Overview: services.overview,
		Review:   services.review,
		Receipts: services.receipts,
		Entries:  services.entries,
		Exports:  services.exports,
		APIKeys:  services.apiKeys,
		Mail:     services.mail,
	}.RegisterRoutes(routes)
	codepages.Handler{
		DB:      dependencies.DB,
		Editor:  services.codeEditor,
		Imports: imports.NewService(services.codeEditor),
		Uploads: imports.NewUploadStore(dependencies.DB, dependencies.Clock),
	}.RegisterRoutes(routes)
	peoplepages.Handler{DB: dependencies.DB, Clock: dependencies.Clock, People: services.people, Mail: services.mail}.RegisterRoutes(routes)
	settingspages.Handler{Editor: services.settingsEditor, Overview: services.overview, IsMailEnabled: services.mail.IsEnabled()}.RegisterRoutes(routes)
	auditpages.Handler{DB: dependencies.DB, Clock: dependencies.Clock}.RegisterRoutes(routes)
}
