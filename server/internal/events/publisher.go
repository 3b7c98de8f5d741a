package events

import (
	"context"
	"log/slog"
	"time"

	"gorm.io/gorm"
)

const (
	notifyTimeout    = 5 * time.Second
	notifyRetryDelay = time.Second
)

// Publisher sends events in the background. Events that arrive during one NOTIFY share the next,
// so requests do not wait for its lock.
type Publisher struct {
	db      *gorm.DB
	logger  *slog.Logger
	pending *queue[Event]
}

// NewPublisher returns a Publisher, which sends nothing until Run or SendPending is called.
func NewPublisher(db *gorm.DB, logger *slog.Logger) *Publisher {
	return &Publisher{db: db, logger: logger, pending: newQueue[Event]()}
}

// Publish queues event. Call it after the change is committed.
func (p *Publisher) Publish(event Event) {
	p.pending.addItem(event)
}

// Run sends queued events until ctx ends, and then those that remain.
func (p *Publisher) Run(ctx context.Context) {
	for {
		select {
		case <-p.pending.ready:
			p.SendPending(ctx)
		case <-ctx.Done():
			p.SendPending(ctx)
			return
		}
	}
}

// SendPending sends the queued events and waits. A one-shot command calls it instead of Run.
// After a failure, such as a long wait for a connection, the events return to the queue.
func (p *Publisher) SendPending(ctx context.Context) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), notifyTimeout)
	defer cancel()
	events := p.pending.takeItems()
	if err := Notify(ctx, p.db, events...); err != nil {
		p.logger.WarnContext(ctx, "events were not published", "error", err)
		time.AfterFunc(notifyRetryDelay, func() {
			for _, event := range events {
				p.Publish(event)
			}
		})
	}
}
