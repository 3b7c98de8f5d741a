package audit

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"

	"tenths/server/internal/listing"
)

// The search covers the actor, the action, and the text values of the details but not their keys.
const searchExpression = `concat_ws(' ', users.name, actor_label, action,
	jsonb_path_query_array(details - 'entryIds' - 'userId' - 'differences', '$.*'),
	jsonb_path_query_array(details, '$.differences[*].*'))`

// Filter selects one page of a firm's events.
type Filter struct {
	listing.Query
	FirmID string
	// The period includes Start and excludes End.
	Start, End time.Time
	// Actions, unless empty, selects the events with one of these actions.
	Actions []Action
}

// ListedEvent is an event with its actor's current name, and its details decoded as Details.
type ListedEvent[Details any] struct {
	ActorName string
	Action    Action
	Details   Details `gorm:"serializer:json"`
	CreatedAt time.Time
}

// ListEvents returns one page of events, newest first, and the count of all that match.
func ListEvents[Details any](ctx context.Context, db *gorm.DB, filter Filter) ([]ListedEvent[Details], int, error) {
	rows := db.WithContext(ctx).Table("audit_events").Joins("LEFT JOIN users ON users.id = actor_user_id").
		Where("audit_events.firm_id = ?", filter.FirmID).
		Where("audit_events.created_at >= ? AND audit_events.created_at < ?", filter.Start, filter.End).
		Scopes(filter.MatchText(searchExpression))
	if len(filter.Actions) > 0 {
		rows = rows.Where("action IN ?", filter.Actions)
	}
	var totalCount int64
	countErr := rows.Session(&gorm.Session{}).Count(&totalCount).Error
	var events []ListedEvent[Details]
	pageErr := rows.Select("coalesce(users.name, actor_label) AS actor_name, action, details, audit_events.created_at").
		Order("audit_events.created_at DESC, audit_events.id DESC").Scopes(filter.SelectPage).Find(&events).Error
	if err := errors.Join(countErr, pageErr); err != nil {
		return nil, 0, fmt.Errorf("list audit events of firm %s: %w", filter.FirmID, err)
	}
	return events, int(totalCount), nil
}
