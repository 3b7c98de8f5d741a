// Package seed fills a development database with fictional firms, through the production services.
package seed

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/apperror"
	"tenths/server/internal/auth"
	"tenths/server/internal/events"
	"tenths/server/internal/firms"
	"tenths/server/internal/users"
)

// discardingPublisher drops events: no phone is connected before the server starts.
type discardingPublisher struct{}

func (discardingPublisher) Publish(events.Event) {}

// Run creates the demo firms if they are absent, and gives the demo timekeeper entries on each of the
// last three weeks' days that has none. The days are those of now's time zone.
func Run(ctx context.Context, db *gorm.DB, logins Logins, now time.Time) error {
	err := db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		_, err := firms.GetFirm(ctx, tx, logins.Timekeeper.FirmID)
		if apperror.GetReason(err) == api.ErrorReasonNotFound {
			err = createFirms(ctx, tx, logins, now)
		}
		if err != nil {
			return err
		}
		timekeeper, err := loadTimekeeper(ctx, tx, logins.Timekeeper)
		// The console can change the demo timekeeper's email.
		if errors.Is(err, users.ErrUserNotFound) {
			return nil
		}
		if err != nil {
			return err
		}
		return timekeeper.addEntries(ctx, tx, now)
	})
	if err != nil {
		return fmt.Errorf("seed the demo firms: %w", err)
	}
	return nil
}

// timekeeper is the demo user who has entries, with the firm's codes.
type timekeeper struct {
	principal auth.Principal
	codes     codeIndex
}

func loadTimekeeper(ctx context.Context, tx *gorm.DB, login Login) (timekeeper, error) {
	firm, err := firms.GetFirm(ctx, tx, login.FirmID)
	if err != nil {
		return timekeeper{}, err
	}
	user, err := users.GetUserByEmail(ctx, tx, firm.ID, login.Email)
	if err != nil {
		return timekeeper{}, err
	}
	index, err := loadCodeIndex(tx, firm.ID)
	return timekeeper{principal: auth.Principal{Firm: firm, User: user}, codes: index}, err
}
