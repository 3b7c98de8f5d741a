package seed

import (
	"context"
	"strings"
	"time"

	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"tenths/server/api"
	"tenths/server/internal/preferences"
)

const annualTargetHours = 1600

func (t timekeeper) savePreferences(ctx context.Context, tx *gorm.DB, now time.Time) error {
	update := api.PreferencesUpdate{
		UpdateMask: []api.PreferenceField{
			api.PreferenceFieldPinnedMatters, api.PreferenceFieldAbbreviations,
			api.PreferenceFieldAnnualTargetMinutes, api.PreferenceFieldDaysOff,
		},
		Preferences: api.Preferences{
			Abbreviations: []api.Abbreviation{
				{Shortcut: "tcw", Expansion: "Telephone conference with"},
				{Shortcut: "rr", Expansion: "Review and revise"},
				{Shortcut: "oc", Expansion: "opposing counsel"},
			},
			AnnualTargetMinutes: new(annualTargetHours * 60),
			DaysOff:             []types.Date{{Time: listPastWeekdays(now)[dayOffIndex]}},
		},
	}
	for _, fullNumber := range []string{patentAppeal, depotLease, fleetLease, harbourLease} {
		update.Preferences.PinnedMatters = append(update.Preferences.PinnedMatters, t.buildPinnedMatter(fullNumber))
	}
	_, err := preferences.NewService(tx, discardingPublisher{}).UpdatePreferences(ctx, t.principal.User, update)
	return err
}

func (t timekeeper) buildPinnedMatter(fullNumber string) api.PinnedMatter {
	matter := t.codes.matters[fullNumber]
	clientNumber, _, _ := strings.Cut(fullNumber, "-")
	return api.PinnedMatter{
		ClientID: matter.ClientID,
		MatterID: matter.ID,
		Labels: api.CodeLabels{
			ClientNumber: &clientNumber,
			ClientName:   new(clientNamesByNumber[clientNumber]),
			MatterNumber: &matter.Number,
			MatterName:   &matter.Name,
		},
	}
}
