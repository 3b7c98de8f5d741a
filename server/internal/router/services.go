package router

import (
	"context"

	"tenths/server/internal/activity"
	"tenths/server/internal/apikeys"
	"tenths/server/internal/auth"
	"tenths/server/internal/changes"
	"tenths/server/internal/codes"
	"tenths/server/internal/entries"
	"tenths/server/internal/events"
	"tenths/server/internal/exports"
	"tenths/server/internal/notifications"
	"tenths/server/internal/overview"
	"tenths/server/internal/passwordlinks"
	"tenths/server/internal/people"
	"tenths/server/internal/preferences"
	"tenths/server/internal/receipts"
	"tenths/server/internal/review"
	"tenths/server/internal/settings"
	"tenths/server/internal/signin"
	"tenths/server/internal/sso"
	"tenths/server/internal/timers"
)

// services holds one instance of each service, which every transport shares.
type services struct {
	publisher      *events.Publisher
	hub            *events.Hub
	tokens         *auth.TokenService
	passwords      *auth.PasswordVerifier
	signIn         *signin.Service
	preferences    *preferences.Service
	codes          *codes.Service
	codeEditor     *codes.Editor
	settingsEditor *settings.Editor
	passwordLinks  *passwordlinks.Service
	people         *people.Service
	entries        *entries.Service
	receipts       *receipts.Service
	timers         *timers.Service
	activity       *activity.Service
	overview       *overview.Service
	review         *review.Service
	exports        *exports.Service
	apiKeys        *apikeys.Service
	mail           *notifications.Enqueuer
	sso            *sso.Service
}

func newServices(dependencies Dependencies) services {
	db, clock := dependencies.DB, dependencies.Clock
	publisher := events.NewPublisher(db, dependencies.Logger)
	tokens := auth.NewTokenService(db, clock, dependencies.TokenSecret)
	committer := changes.NewCommitter(db, clock, publisher)
	passwordLinks := passwordlinks.NewService(db, clock, committer, dependencies.PublicURL)
	receiptService := receipts.NewService(db, clock, dependencies.ObjectStore)
	entryService := entries.NewService(db, clock, publisher)
	entryService.ReceiptsEnabled = receiptService.IsEnabled()
	return services{
		publisher:      publisher,
		hub:            newHub(dependencies, tokens),
		tokens:         tokens,
		passwords:      auth.NewPasswordVerifier(db, clock),
		signIn:         signin.NewService(db, clock, tokens, publisher),
		preferences:    preferences.NewService(db, publisher),
		codes:          codes.NewService(db),
		codeEditor:     codes.NewEditor(db, committer),
		settingsEditor: settings.NewEditor(committer),
		passwordLinks:  passwordLinks,
		people:         people.NewService(clock, committer, passwordLinks),
		entries:        entryService,
		receipts:       receiptService,
		timers:         timers.NewService(db, publisher),
		activity:       activity.NewService(db),
		overview:       overview.NewService(db),
		review:         review.NewService(db),
		exports:        exports.NewService(db, clock),
		apiKeys:        apikeys.NewService(db, clock),
		mail:           notifications.NewEnqueuer(dependencies.Queue, dependencies.Logger),
		sso:            newSSOService(dependencies, committer),
	}
}

func newSSOService(dependencies Dependencies, committer *changes.Committer) *sso.Service {
	return sso.NewService(sso.Config{
		DB:          dependencies.DB,
		Clock:       dependencies.Clock,
		Committer:   committer,
		PublicURL:   dependencies.PublicURL,
		TokenSecret: dependencies.TokenSecret,
		Transport:   dependencies.ProviderTransport,
	})
}

func newHub(dependencies Dependencies, tokens *auth.TokenService) *events.Hub {
	return events.NewHub(events.HubConfig{
		DatabaseURL: dependencies.DatabaseURL,
		Logger:      dependencies.Logger,
		// The licence is not checked, so that its renewal reaches a connected phone.
		Authenticate: func(ctx context.Context, token string) (events.Subscriber, error) {
			principal, err := tokens.Authenticate(ctx, auth.AudienceApp, token)
			return events.Subscriber{FirmID: principal.Firm.ID, UserID: principal.User.ID}, err
		},
	})
}
