package seed

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/audit"
	"tenths/server/internal/clock/clocktest"
	"tenths/server/internal/entries"
)

func (t timekeeper) addEntries(ctx context.Context, tx *gorm.DB, now time.Time) error {
	days := listPastWeekdays(now)
	for index := len(days) - 1; index >= 0; index-- {
		if err := t.fillDayIfEmpty(ctx, tx, days[index], weekdayTemplates[index]); err != nil {
			return err
		}
	}
	return t.fillDayIfEmpty(ctx, tx, now, todayTemplates)
}

func (t timekeeper) fillDayIfEmpty(ctx context.Context, tx *gorm.DB, day time.Time, templates []entryTemplate) error {
	date := day.Format(time.DateOnly)
	var entryCount int64
	err := tx.Model(&entries.Entry{}).Where("user_id = ? AND work_date = ?", t.principal.User.ID, date).Count(&entryCount).Error
	if err != nil || entryCount > 0 {
		return err
	}

	// The clock advances, so that a list ordered by creation time is stable.
	clock := clocktest.New(day.Add(-time.Duration(len(templates)) * time.Second))
	service := entries.NewService(tx, clock, discardingPublisher{})
	for _, template := range templates {
		if err := t.addEntry(ctx, service, date, template); err != nil {
			return fmt.Errorf("add an entry on %s: %w", date, err)
		}
		clock.Advance(time.Second)
	}
	return nil
}

func (t timekeeper) addEntry(ctx context.Context, service *entries.Service, date string, template entryTemplate) error {
	id := uuid.New()
	input, err := t.buildInput(id, date, template)
	if err != nil {
		return err
	}
	mutation := api.EntryMutation{MutationID: uuid.New(), Action: api.EntryActionRelease, Entry: input, Warnings: &template.warnings}
	if template.isDraft {
		mutation.Action = api.EntryActionSave
	}
	push := api.EntryPush{SyncEpoch: t.principal.Firm.SyncEpoch, Mutations: []api.EntryMutation{mutation}}
	if _, err := service.PushEntries(ctx, t.principal, push); err != nil || template.rejectReason == "" {
		return err
	}
	_, err = service.RejectEntries(ctx, entries.Rejection{
		FirmID: t.principal.Firm.ID,
		Actor:  audit.Actor{Label: "Billing system"},
		Keys:   []entries.Key{{UserID: t.principal.User.ID, ID: id, ReleaseNumber: 1}},
		Reason: template.rejectReason,
	})
	return err
}

func (t timekeeper) buildInput(id uuid.UUID, date string, template entryTemplate) (input api.EntryInput, err error) {
	matter := t.codes.matters[template.matter]
	if template.expenseCode != "" {
		err = input.FromExpenseEntryInput(api.ExpenseEntryInput{
			ID:            id,
			Date:          date,
			ClientID:      &matter.ClientID,
			MatterID:      &matter.ID,
			ExpenseCodeID: findID(t.codes.expenseCodeIDs, template.expenseCode),
			Quantity:      &template.quantity,
			UnitRate:      &template.unitRate,
			Description:   template.narrative,
			UDF:           map[string]string{"costCentre": "Litigation"},
		})
		return input, err
	}
	err = input.FromTimeEntryInput(api.TimeEntryInput{
		ID:               id,
		Date:             date,
		ClientID:         &matter.ClientID,
		MatterID:         &matter.ID,
		TaskID:           findID(t.codes.taskIDs, template.task),
		ActivityCodeID:   findID(t.codes.activityCodeIDs, template.activity),
		DurationMinutes:  &template.minutes,
		UnroundedSeconds: new(template.minutes * 60),
		Billable:         matter.IsBillable,
		Narrative:        template.narrative,
		UDF:              map[string]string{"location": "Office"},
	})
	return input, err
}

func findID(idsByCode map[string]string, code string) *string {
	if id, exists := idsByCode[code]; exists {
		return &id
	}
	return nil
}
