package codes_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tenths/server/api"
	"tenths/server/internal/audit"
	"tenths/server/internal/changes"
	"tenths/server/internal/clock/clocktest"
	"tenths/server/internal/codes"
	"tenths/server/internal/events"
	"tenths/server/internal/fixtures"
)

func TestEachKindOfEditIsPublishedToTheFirm(t *testing.T) {
	h := newHarness(t)
	author := changes.Author{FirmID: h.Firm.ID, Actor: audit.Actor{Label: "Test"}}

	for name, applyEdit := range map[string]func(*codes.Editor) error{
		"one code": func(editor *codes.Editor) error {
			inputs := []codes.Input{{Number: "L330", Name: "Renamed"}}
			_, err := editor.UpsertCodes(t.Context(), codes.Batch{FirmID: h.Firm.ID, Actor: author.Actor, Type: codes.TypeTasks, Inputs: inputs})
			return err
		},
		"guidelines": func(editor *codes.Editor) error {
			return editor.SetGuidelines(t.Context(), author, uuid.MustParse(h.Client.ID), &api.ClientGuidelines{TaskRequired: true})
		},
		"UTBMS set": func(editor *codes.Editor) error {
			_, err := editor.AddUTBMSCodes(t.Context(), author)
			return err
		},
	} {
		publisher := &fixtures.Publisher{}

		require.NoError(t, applyEdit(codes.NewEditor(h.db, changes.NewCommitter(h.db, clocktest.New(fixtures.Now), publisher))), name)

		assert.Equal(t, []events.Event{{FirmID: h.Firm.ID, Topic: "codes"}}, publisher.ListEvents(), name)
	}
}
