package events_test

import (
	"context"
	"errors"
	"log/slog"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"tenths/server/internal/events"
	"tenths/server/internal/testdb"
)

func TestAnEventIsSentAgainAfterAFailedNotify(t *testing.T) {
	h := newHarness(t)
	socket := openSocket(t, h.URL, h.token)
	db := testdb.Connect(t, h.databaseURL)
	var firstStatement sync.Once
	require.NoError(t, db.Callback().Raw().Before("*").Register("fail_once", func(tx *gorm.DB) {
		firstStatement.Do(func() { _ = tx.AddError(errors.New("connection refused")) })
	}))
	publisher := events.NewPublisher(db, slog.New(slog.DiscardHandler))
	go publisher.Run(t.Context())

	publisher.Publish(h.buildUserEvent(events.TopicEntries))

	assert.Equal(t, "entries", readTopic(t, socket))
}

func TestAnEventPublishedJustBeforeShutdownIsSent(t *testing.T) {
	h := newHarness(t)
	socket := openSocket(t, h.URL, h.token)
	publisher := events.NewPublisher(h.DB, slog.New(slog.DiscardHandler))
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	// Run selects at random between the event and the cancellation.
	for range 10 {
		publisher.Publish(h.buildUserEvent(events.TopicEntries))
		publisher.Run(ctx)

		assert.Equal(t, "entries", readTopic(t, socket))
	}
}
